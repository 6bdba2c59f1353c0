import type { EarnedBadge } from './badges';
import type { ImportedCopies } from './importSite';
import { countItems, type ItemCounts } from './itemCounts';
import type { OwnedItem } from './ownedItem';
import type { PortfolioPoint } from './portfolioHistory';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { INITIAL_STREAK, type Streak } from './streak';
import type { WishItem, Wishlist } from './wishlist';

/** Everything of which the device holds the only copy. The subscription belongs to the store. */
export interface UserData {
  settings: Settings;
  ownedItems: OwnedItem[];
  importedCopies: ImportedCopies[];
  wishlists: Wishlist[];
  wishItems: WishItem[];
  portfolioPoints: PortfolioPoint[];
  badges: EarnedBadge[];
  streak: Streak;
}

export const EMPTY_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  ownedItems: [],
  importedCopies: [],
  wishlists: [],
  wishItems: [],
  portfolioPoints: [],
  badges: [],
  streak: INITIAL_STREAK,
};

export function countUnsoldItems({ ownedItems, wishItems }: UserData): ItemCounts {
  const unsoldItems = ownedItems.filter((item) => item.sale === null);
  return countItems(unsoldItems, wishItems.length);
}
