import type { CalendarDate, EpochDay } from '../calendar/dates';
import type { Cents, Currency } from '../money/money';

export const ITEM_KINDS = ['set', 'minifig'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const PRICE_TYPES = ['new', 'used'] as const;
export type PriceType = (typeof PRICE_TYPES)[number];

export type SetStatus = 'upcoming' | 'available' | 'retiring' | 'retired';
export type SetCategory = 'set' | 'collectible' | 'bundle' | 'book' | 'gear' | 'placeholder';

export const MARKET_SOURCES = ['marketA', 'marketB', 'auctions'] as const;
export const PRICE_SOURCES = [...MARKET_SOURCES, 'model'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export const TIERS = ['A', 'B', 'C', 'D'] as const;
export type Tier = (typeof TIERS)[number];

export const SCORE_FACTORS = [
  'retirement',
  'growth',
  'demand',
  'supply',
  'theme',
  'pieceValue',
] as const;
export type ScoreFactor = (typeof SCORE_FACTORS)[number];

export interface ItemRef {
  kind: ItemKind;
  /** A set number (`75192`, `620-3`) or a figure id (`fig-014655`). */
  refId: string;
}

export interface CatalogPrice {
  usdCents: Cents;
  /** `market` comes from sales; `retail` (still on sale) and `model` are estimates. */
  basis: 'market' | 'retail' | 'model';
  /** The date of the newest observation; null for an estimate. */
  date: CalendarDate | null;
  /** Null unless this price changed on `CurrentPrices.changedOn`. */
  previousUsdCents: Cents | null;
}

export interface CurrentPrices extends Record<PriceType, CatalogPrice | null> {
  changedOn: CalendarDate | null;
}

/** Each ratio is an edge of the 80% band over the mid value, at 12 or 24 months. */
export interface Forecast {
  /** Expected change of the new price over 12 months; 0.05 is +5%. */
  growth: number;
  usedGrowth: number;
  lowRatio12: number;
  highRatio12: number;
  lowRatio24: number;
  highRatio24: number;
}

export interface Valuation {
  brickScore: number;
  factors: Record<ScoreFactor, number>;
  confidence: number;
  /** In percent. */
  trend90: number | null;
  /** Annualised, in percent. */
  volatility: number | null;
  tier: Tier;
  forecast: Forecast;
  prediction24UsdCents: Record<PriceType, Cents | null>;
  comparables: string[];
}

interface CatalogItemBase extends ItemRef {
  name: string;
  imageUrl: string | null;
  isWithdrawn: boolean;
  prices: CurrentPrices;
}

/** A set without its valuation, which is slow to parse for a large collection. */
export interface SetSummary extends CatalogItemBase {
  kind: 'set';
  theme: string;
  subtheme: string | null;
  category: SetCategory;
  year: number;
  pieces: number;
  status: SetStatus;
  launchDate: CalendarDate | null;
  exitDate: CalendarDate | null;
  retailPrices: Partial<Record<Currency, Cents>>;
}

export interface CatalogSet extends SetSummary {
  valuation: Valuation | null;
}

export interface Minifig extends CatalogItemBase {
  kind: 'minifig';
  bricklinkId: string | null;
  series: string | null;
  exclusive: boolean;
}

export type CatalogItem = CatalogSet | Minifig;
export type ItemSummary = SetSummary | Minifig;

/** The latest prices of one item at one source. */
export interface PriceSnapshot {
  source: PriceSource;
  date: CalendarDate;
  isAsking: boolean;
  newUsdCents: Cents | null;
  usedUsdCents: Cents | null;
  soldCount: number | null;
}

/** A set's market prices in USD cents as parallel arrays, oldest first. */
export interface PriceHistory extends Record<PriceType, (Cents | null)[]> {
  days: EpochDay[];
}

export interface BagCode {
  code: string;
  series: string;
  name: string;
  setNumber: string | null;
  figId: string | null;
}

export interface SourceCredit {
  name: string;
  notice: string;
  url: string | null;
  isSimulated: boolean;
}

export const NO_PRICES: CurrentPrices = { new: null, used: null, changedOn: null };

/** The catalog's form of a set number, which omits variant 1: `75192-1` becomes `75192`. */
export function normalizeSetNumber(setNumber: string): string {
  return setNumber.trim().replace(/-1$/, '');
}

/** A string that identifies an item across both kinds, for maps and list keys. */
export function getItemKey({ kind, refId }: ItemRef): string {
  return `${kind}:${refId}`;
}

/** The number that collectors know an item by. */
export function getDisplayNumber(item: ItemSummary): string {
  return item.kind === 'minifig' ? (item.bricklinkId ?? item.refId) : item.refId;
}
