import type { ApiSchemas } from '@/api/types';
import { toMinifig, toMinifigRow } from '@/db/rows/minifigRow';
import { toCurrentPrices, toPricesRow } from '@/db/rows/pricesRow';
import { toSetRow, toSetSummary } from '@/db/rows/setRow';
import { toValuation, toValuationRow } from '@/db/rows/valuationRow';
import type { CatalogSet, Minifig } from '@/domain/catalog/catalog';
import type { OwnedItem, Sale } from '@/domain/collection/ownedItem';
import type { Exchange } from '@/domain/money/exchange';
import { ARMED_ALERTS, type WishItem } from '@/domain/wishlists/wishlist';

/** A set and its valuation as the server sends them. Amounts are in US dollars, not cents. */
export type SetListing = ApiSchemas['CatalogSet'] & ApiSchemas['Valuation'];
export type MinifigListing = ApiSchemas['Minifig'] & ApiSchemas['MinifigPrice'];

const MARKET_PRICE_FIELDS = {
  newPriceBasis: 'market',
  newPriceDate: '2027-01-08',
  newPriceSource: 'marketA',
  usedPriceBasis: 'market',
  usedPriceDate: '2027-01-08',
  usedPriceSource: 'marketA',
  changedOn: null,
  previousNewPrice: null,
  previousUsedPrice: null,
} as const;

/** One US dollar is £0.50 from 2020 and £0.80 from 2026. */
export const FX_RATES: ApiSchemas['FxRate'][] = [
  { currency: 'GBP', date: '2020-01-01', perUsd: 0.5 },
  { currency: 'GBP', date: '2026-01-01', perUsd: 0.8 },
];

const FX_TABLE = { GBP: { dates: ['2020-01-01', '2026-01-01'], microsPerUsd: [500_000, 800_000] } };
export const USD_EXCHANGE: Exchange = { currency: 'USD', fxTable: FX_TABLE };
export const GBP_EXCHANGE: Exchange = { currency: 'GBP', fxTable: FX_TABLE };

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildSetListing(overrides: Partial<SetListing> = {}): SetListing {
  return {
    setNumber: '10255',
    name: 'Assembly Square',
    theme: 'Icons',
    subtheme: null,
    category: 'set',
    year: 2017,
    pieces: 4002,
    status: 'retired',
    launchDate: '2017-01-01',
    exitDate: '2023-12-31',
    retailPrices: { USD: 299.99, GBP: 259.99 },
    imageUrl: null,
    seriesNumber: null,
    seriesName: null,
    collectibleKind: null,
    isCollectibleFigure: false,
    bricklinkNumber: null,
    barcodes: [],
    minifigIds: [],
    minifigQuantities: [],
    isWithdrawn: false,
    updatedAt: '2027-01-08T03:00:00Z',
    newPrice: 250,
    usedPrice: 200,
    ...MARKET_PRICE_FIELDS,
    brickScore: 55,
    factors: { retirement: 88, growth: 71, demand: 82, supply: 64, theme: 80, pieceValue: 76 },
    unknownFactors: [],
    confidence: 86,
    trend90: 4.6,
    volatility: 12,
    tier: 'B',
    forecast: {
      growth: 0.05,
      usedGrowth: 0,
      lowRatios: [0.89, 0.87, 0.85, 0.84, 0.84, 0.83, 0.82, 0.82, 0.81, 0.81, 0.8, 0.8],
      highRatios: [1.13, 1.15, 1.17, 1.18, 1.2, 1.21, 1.22, 1.22, 1.23, 1.24, 1.24, 1.25],
      lowRatio12: 0.8,
      highRatio12: 1.25,
      lowRatio24: 0.7,
      highRatio24: 1.4,
    },
    prediction24: 275,
    usedPrediction24: 200,
    comparables: [],
    ...overrides,
  };
}

export function buildMinifigListing(overrides: Partial<MinifigListing> = {}): MinifigListing {
  return {
    figId: 'fig-014655',
    bricklinkId: 'col424',
    name: 'Film Noir Detective',
    series: 'Series 25',
    imageUrl: null,
    exclusive: false,
    isWithdrawn: false,
    newPrice: 8,
    usedPrice: 6,
    ...MARKET_PRICE_FIELDS,
    ...overrides,
  };
}

export function buildCatalogSet(overrides: Partial<SetListing> = {}): CatalogSet {
  const listing = buildSetListing(overrides);
  const summary = toSetSummary(toSetRow(listing), toCurrentPrices(toPricesRow(listing)));
  return { ...summary, valuation: toValuation(toValuationRow(listing)) };
}

export function buildMinifig(overrides: Partial<MinifigListing> = {}): Minifig {
  const listing = buildMinifigListing(overrides);
  return toMinifig(toMinifigRow(listing), toCurrentPrices(toPricesRow(listing)));
}

export function buildOwnedItem(overrides: Partial<OwnedItem> = {}): OwnedItem {
  const id = overrides.id ?? createTestId();
  return {
    id,
    purchaseId: id,
    kind: 'set',
    refId: '10255',
    quantity: 1,
    purchasePrice: { cents: 5000, currency: 'USD' },
    purchaseDate: '2026-06-01',
    condition: 'sealed',
    source: 'purchase',
    notes: '',
    location: '',
    ownValue: null,
    sale: null,
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

/** $120 less $10 of fees. */
export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return { priceCents: 12_000, feesCents: 1000, currency: 'USD', date: '2027-01-02', ...overrides };
}

export function buildHolding(
  ownedItem: Partial<OwnedItem> = {},
  listing: Partial<SetListing> = {},
) {
  const catalogItem = buildCatalogSet(listing);
  return { ownedItem: buildOwnedItem({ refId: catalogItem.refId, ...ownedItem }), catalogItem };
}

/** A target of $100 on the new price. */
export function buildWishItem(overrides: Partial<WishItem> = {}): WishItem {
  return {
    id: createTestId(),
    wishlistId: 'Birthday',
    kind: 'set',
    refId: '10255',
    priceType: 'new',
    targetPrice: { cents: 10_000, currency: 'USD' },
    ...ARMED_ALERTS,
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildWish(listing: Partial<SetListing>, wishItem: Partial<WishItem> = {}) {
  return {
    catalogItem: buildCatalogSet(listing),
    wishItem: buildWishItem(wishItem),
    equivalentItems: [],
  };
}
