import type { CalendarDate, EpochDay } from '../calendar/dates';
import type { Cents, Currency } from '../money/money';

export const ITEM_KINDS = ['set', 'minifig'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const PRICE_TYPES = ['new', 'used'] as const;
export type PriceType = (typeof PRICE_TYPES)[number];

export const SET_STATUSES = ['upcoming', 'available', 'retiring', 'retired'] as const;
export type SetStatus = (typeof SET_STATUSES)[number];

export const SET_CATEGORIES = [
  'set',
  'collectible',
  'bundle',
  'book',
  'gear',
  'placeholder',
] as const;
export type SetCategory = (typeof SET_CATEGORIES)[number];

/** `single` is the content of one bag of a blind-packed series. */
export const COLLECTIBLE_KINDS = ['single', 'randomPack', 'completeSeries', 'multipack'] as const;
export type CollectibleKind = (typeof COLLECTIBLE_KINDS)[number];

/** `market` comes from sales; `retail` (still on sale) and `model` are estimates. */
export const PRICE_BASES = ['market', 'retail', 'model'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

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
  basis: PriceBasis;
  /** The source of a market price; null for an estimate or an unknown source. */
  source: PriceSource | null;
  /** The date of the newest observation; null for an estimate. */
  date: CalendarDate | null;
  /** Null unless this price changed on `CurrentPrices.changedOn`. */
  previousUsdCents: Cents | null;
}

export interface CurrentPrices extends Record<PriceType, CatalogPrice | null> {
  changedOn: CalendarDate | null;
}

/** Each ratio is a bound of the 80% band divided by the mid value, at 12 or 24 months. */
export interface Forecast {
  /** Expected change of the new price over 12 months; 0.05 is +5%. */
  growth: number;
  usedGrowth: number;
  /** After 1 to 12 months; empty if the server does not send them. */
  lowRatios: number[];
  highRatios: number[];
  lowRatio12: number;
  highRatio12: number;
  lowRatio24: number;
  highRatio24: number;
}

export interface Valuation {
  brickScore: number;
  /** Null for a factor without data. */
  factors: Record<ScoreFactor, number | null>;
  confidence: number;
  /** In percent. */
  trend90: number | null;
  /** Annualised, in percent. */
  volatility: number | null;
  /** Null if the server's value is unknown to this release. */
  tier: Tier | null;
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

/**
 * A set without its valuation, which doubles the columns read for a large collection.
 * `category` and `status` are null if the server's value is unknown to this release.
 */
export interface SetSummary extends CatalogItemBase {
  kind: 'set';
  theme: string;
  subtheme: string | null;
  category: SetCategory | null;
  year: number;
  pieces: number;
  status: SetStatus | null;
  launchDate: CalendarDate | null;
  exitDate: CalendarDate | null;
  retailPrices: Partial<Record<Currency, Cents>>;
  /** Such as `71045`. The series fields are null outside a blind-packed series. */
  seriesNumber: string | null;
  seriesName: string | null;
  collectibleKind: CollectibleKind | null;
  /** True for a `single` that is a minifigure, false for a vehicle. */
  isCollectibleFigure: boolean;
  /** BrickLink's number with its variant (`col25-1`), where it differs from `refId`. */
  bricklinkNumber: string | null;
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
  /** True for an outlier, which other prices contradict and the market price excludes. */
  isSetAside: Record<PriceType, boolean>;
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

/** The catalog's form of a set number, which omits variant 1: `75192-1` becomes `75192`. */
export function normalizeSetNumber(setNumber: string): string {
  return setNumber.trim().replace(/-1$/, '');
}

/** A string that identifies an item across both kinds, for maps and list keys. */
export function getItemKey({ kind, refId }: ItemRef): string {
  return `${kind}:${refId}`;
}

/** The set number or BrickLink id; null for a figure without a BrickLink id. */
export function getDisplayNumber(item: ItemSummary): string | null {
  return item.kind === 'minifig' ? item.bricklinkId : item.refId;
}
