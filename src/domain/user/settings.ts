import type { Currency } from '../money/money';
import type { TaxYearStart } from '../reports/taxYear';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const LIST_LAYOUTS = ['grid', 'list'] as const;
export type ListLayout = (typeof LIST_LAYOUTS)[number];

/** The user's choices. The subscription is not one of them, so a backup cannot grant it. */
export interface Settings {
  isOnboarded: boolean;
  currency: Currency;
  appearance: Appearance;
  analystMode: boolean;
  notifyNewSets: boolean;
  /** The leaderboard identity; null unless the user has joined. */
  anonId: string | null;
  sellingFeePercent: number;
  taxYearStart: TaxYearStart;
  collectionLayout: ListLayout;
  /** Omits the collection's value from the shared card. */
  isCardValueHidden: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  currency: 'USD',
  appearance: 'system',
  analystMode: false,
  notifyNewSets: false,
  anonId: null,
  sellingFeePercent: 0,
  taxYearStart: '01-01',
  collectionLayout: 'grid',
  isCardValueHidden: false,
};
