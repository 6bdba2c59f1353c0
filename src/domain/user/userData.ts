import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { EarnedBadge } from '../achievements/badges';
import { INITIAL_STREAK, type Streak } from '../achievements/streak';
import type { ImportedCopies, PickedMatch } from '../collection/importSite';
import { countItems, type ItemCounts } from '../collection/itemCounts';
import type { OwnedItem } from '../collection/ownedItem';
import type { OwnValueChange } from '../portfolio/ownValueChanges';
import type { PortfolioPoint } from '../portfolio/portfolioPoint';
import type { WishItem, Wishlist } from '../wishlists/wishlist';

/** The records that exist only on the device. The subscription is restored from the app store. */
export interface UserData {
  settings: Settings;
  ownedItems: OwnedItem[];
  importedCopies: ImportedCopies[];
  pickedMatches: PickedMatch[];
  wishlists: Wishlist[];
  wishItems: WishItem[];
  portfolioPoints: PortfolioPoint[];
  ownValueChanges: OwnValueChange[];
  badges: EarnedBadge[];
  streak: Streak;
}

export const EMPTY_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  ownedItems: [],
  importedCopies: [],
  pickedMatches: [],
  wishlists: [],
  wishItems: [],
  portfolioPoints: [],
  ownValueChanges: [],
  badges: [],
  streak: INITIAL_STREAK,
};

export function countUnsoldItems({ ownedItems, wishItems }: UserData): ItemCounts {
  const unsoldItems = ownedItems.filter((item) => item.sale === null);
  return countItems(unsoldItems, wishItems.length);
}
