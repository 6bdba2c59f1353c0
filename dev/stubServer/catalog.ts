import type { ApiSchemas } from '@/api/types';
import { addCalendarDays } from '@/domain/calendar/dates';
import { buildMinifigListing, buildSetListing, type SetListing } from '@test/factories';

/** The date of the factories' prices. */
export const CATALOG_DATE = '2027-01-08';
const HISTORY_STEP_DAYS = 60;
/** Past prices over the current one, oldest first. */
const HISTORY_RATIOS = [0.8, 0.83, 0.82, 0.87, 0.9, 0.89, 0.94, 0.97];

export const MINIFIGS = [
  buildMinifigListing({ figId: 'fig-014655', name: 'Film Noir Detective', exclusive: true }),
  buildMinifigListing({
    figId: 'fig-001714',
    bricklinkId: 'sw0532',
    name: 'Chewbacca',
    series: null,
  }),
  buildMinifigListing({ figId: 'fig-002057', bricklinkId: 'sw0677', name: 'Rey', series: null }),
];

export const SETS = [
  buildSetListing({
    setNumber: '10255',
    name: 'Assembly Square',
    barcodes: ['5702015865272', '0673419264358'],
    changedOn: CATALOG_DATE,
    previousNewPrice: 246,
    comparables: ['21322'],
  }),
  buildSetListing({
    setNumber: '21322',
    name: 'Pirates of Barracuda Bay',
    theme: 'Ideas',
    year: 2020,
    pieces: 2545,
    launchDate: '2020-04-01',
    exitDate: '2021-12-31',
    retailPrices: { USD: 199.99, GBP: 179.99 },
    newPrice: 395,
    usedPrice: 290,
    changedOn: CATALOG_DATE,
    previousNewPrice: 398,
    prediction24: 435,
    usedPrediction24: 290,
    comparables: ['10255'],
  }),
  buildSetListing({
    setNumber: '75192',
    name: 'Millennium Falcon',
    theme: 'Star Wars',
    pieces: 7541,
    status: 'retiring',
    launchDate: '2017-10-01',
    exitDate: '2027-07-31',
    retailPrices: { USD: 849.99, GBP: 734.99 },
    barcodes: ['5702015869935', '0673419267656'],
    minifigIds: ['fig-001714', 'fig-002057'],
    minifigQuantities: [1, 1],
    newPrice: 690,
    usedPrice: 540,
    brickScore: 78,
    tier: 'A',
    prediction24: 760,
    usedPrediction24: 540,
    comparables: ['10255', '21322'],
  }),
  buildSetListing({
    setNumber: '72046',
    name: 'Game Boy',
    theme: 'Super Mario',
    year: 2026,
    pieces: 421,
    status: 'available',
    launchDate: '2026-12-01',
    exitDate: null,
    retailPrices: { USD: 59.99, GBP: 54.99 },
    newPrice: 58,
    usedPrice: 44,
    brickScore: 35,
    tier: 'D',
    prediction24: 64,
    usedPrediction24: 44,
  }),
];

export const BAG_CODES: ApiSchemas['BagCode'][] = [
  {
    code: '6472866',
    series: 'Series 25',
    name: 'Film Noir Detective',
    setNumber: null,
    figId: 'fig-014655',
    isWithdrawn: false,
  },
];

function listPastPrices(price: number | null): (number | null)[] {
  return HISTORY_RATIOS.map((ratio) => price && Math.round(price * ratio));
}

function buildPriceHistory(set: SetListing): ApiSchemas['PriceHistory'] {
  return {
    setNumber: set.setNumber,
    startDate: addCalendarDays(CATALOG_DATE, -HISTORY_STEP_DAYS * HISTORY_RATIOS.length),
    daySteps: HISTORY_RATIOS.map((_ratio, index) => (index === 0 ? 0 : HISTORY_STEP_DAYS)),
    newPrices: listPastPrices(set.newPrice),
    usedPrices: listPastPrices(set.usedPrice),
  };
}

function buildPriceSnapshot(set: SetListing): ApiSchemas['PriceSnapshot'] {
  return {
    kind: 'set',
    refId: set.setNumber,
    source: 'marketA',
    date: CATALOG_DATE,
    isAsking: false,
    newPrice: set.newPrice,
    usedPrice: set.usedPrice,
    isNewPriceSetAside: false,
    isUsedPriceSetAside: false,
    soldCount: 24,
  };
}

export const CATALOG_PAGE: ApiSchemas['CatalogPage'] = {
  catalogId: 'stub',
  publishedAt: `${CATALOG_DATE}T03:00:00Z`,
  nextCursor: null,
  pageIndex: 0,
  pageCount: 1,
  credits: [
    { name: 'Sample data', notice: 'These prices are made up.', url: null, isSimulated: true },
  ],
  sets: SETS,
  valuations: SETS,
  minifigs: MINIFIGS,
  minifigPrices: MINIFIGS,
  bagCodes: BAG_CODES,
  prices: SETS.map(buildPriceSnapshot),
  priceHistories: SETS.map(buildPriceHistory),
  fxRates: [
    { currency: 'GBP', date: CATALOG_DATE, perUsd: 0.75 },
    { currency: 'EUR', date: CATALOG_DATE, perUsd: 0.87 },
    { currency: 'CAD', date: CATALOG_DATE, perUsd: 1.38 },
    { currency: 'AUD', date: CATALOG_DATE, perUsd: 1.5 },
    { currency: 'ILS', date: CATALOG_DATE, perUsd: 3.3 },
  ],
};
