import type { CalendarDate } from '@/domain/calendar/dates';
import type { UserData } from '@/domain/user/userData';

import type { SqlConnection } from '../database';
import { applyMigrations } from '../migrations';
import { defineStoredValue } from '../storedValue';
import { listBadges, saveBadges, storedStreak } from './achievements';
import { listImportedCopies, saveImportedCopies, storedPickedMatches } from './importedCopies';
import { storedLastImport } from './importUndo';
import { listOwnedItems, saveOwnedItems } from './ownedItems';
import { listOwnValueChanges, saveOwnValueChanges } from './ownValueChanges';
import { listPortfolioPoints, savePortfolioPoints } from './portfolioPoints';
import { storedSettings } from './settings';
import { listWishItems, listWishlists, saveWishItems, saveWishlists } from './wishlists';

export const storedLastBackupDate = defineStoredValue<CalendarDate | null>('lastBackupDate', null);

export async function readUserData(sql: SqlConnection): Promise<UserData> {
  return {
    settings: await storedSettings.read(sql),
    ownedItems: await listOwnedItems(sql),
    importedCopies: await listImportedCopies(sql),
    pickedMatches: await storedPickedMatches.read(sql),
    wishlists: await listWishlists(sql),
    wishItems: await listWishItems(sql),
    portfolioPoints: await listPortfolioPoints(sql),
    ownValueChanges: await listOwnValueChanges(sql),
    badges: await listBadges(sql),
    streak: await storedStreak.read(sql),
  };
}

/**
 * Reads the records on a connection of its own, without changing the file. Pending migrations run
 * in a transaction that is rolled back, so this works even if the upgrade cannot commit.
 */
export async function recoverUserData(sql: SqlConnection): Promise<UserData> {
  await sql.execAsync('BEGIN');
  try {
    await applyMigrations(sql);
    return await readUserData(sql);
  } finally {
    await sql.execAsync('ROLLBACK');
  }
}

export async function writeUserData(sql: SqlConnection, userData: UserData): Promise<void> {
  await sql.execAsync(`
    DELETE FROM owned_items;
    DELETE FROM imported_copies;
    DELETE FROM wish_items;
    DELETE FROM wishlists;
    DELETE FROM portfolio_points;
    DELETE FROM baselines;
    DELETE FROM own_value_changes;
    DELETE FROM badges;`);
  await storedSettings.write(sql, userData.settings);
  await saveOwnedItems(sql, userData.ownedItems);
  await saveImportedCopies(sql, userData.importedCopies);
  await storedPickedMatches.write(sql, userData.pickedMatches);
  await storedLastImport.write(sql, null);
  await saveWishlists(sql, userData.wishlists);
  await saveWishItems(sql, userData.wishItems);
  await savePortfolioPoints(sql, userData.portfolioPoints);
  await saveOwnValueChanges(sql, userData.ownValueChanges);
  await saveBadges(sql, userData.badges);
  await storedStreak.write(sql, userData.streak);
}
