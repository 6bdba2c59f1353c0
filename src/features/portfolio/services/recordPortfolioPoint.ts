import type { SqlConnection } from '@/db/database';
import { saveBaseline } from '@/db/repositories/baselines';
import { listHoldings } from '@/db/repositories/ownedItems';
import { listPortfolioPoints, savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { getToday, toCalendarDate } from '@/domain/calendar/dates';
import { createBaseline } from '@/domain/portfolio/baseline';
import { type Holding, valuePortfolio } from '@/domain/portfolio/portfolio';
import { addChecksum, createPortfolioPoint } from '@/domain/portfolio/portfolioPoint';
import type { Runtime } from '@/runtime/runtime';

async function addMissingChecksums(sql: SqlConnection, holdings: Holding[]): Promise<void> {
  const ownedItems = holdings.map(({ ownedItem }) => ownedItem);
  const points = (await listPortfolioPoints(sql)).filter(({ checksum }) => checksum === null);
  await savePortfolioPoints(
    sql,
    points.map((point) => addChecksum(point, ownedItems)),
  );
}

/** Saves today's point and the prices behind it, if the catalog was synced today. */
export function recordPortfolioPoint({ database, syncStore }: Runtime): Promise<void> {
  return database.write(async (sql) => {
    const holdings = await listHoldings(sql);
    await addMissingChecksums(sql, holdings);

    // Read inside the transaction, so that the version and the rates belong to `holdings`.
    const { version, fxTable } = syncStore.getState();
    const today = getToday();
    if (version?.syncedOn !== today) return;
    const { publishedAt } = version;
    // If the device's date is before `publishedAt`, saving would overwrite a past day's point.
    if (today < toCalendarDate(new Date(publishedAt))) return;

    const usdPortfolio = valuePortfolio(holdings, { currency: 'USD', fxTable });
    await savePortfolioPoints(sql, [createPortfolioPoint(usdPortfolio, today)]);
    await saveBaseline(sql, createBaseline(holdings, { publishedAt, fxTable }, today));
  });
}
