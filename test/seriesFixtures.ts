import { buildMinifigListing, buildSetListing, type SetListing } from './factories';

const SERIES_SIZE = 12;

const SERIES_FIELDS = {
  theme: 'Collectible Minifigures',
  subtheme: 'Series 25',
  category: 'collectible',
  year: 2024,
  seriesNumber: '71045',
  seriesName: 'Series 25',
  retailPrices: { USD: 4.99 },
  newPrice: 8,
  usedPrice: 6,
} as const;

/** The bag `71045-<variant>`, named `Figure <variant>`, which holds `fig-<variant>`. */
export function buildSingleListing(variant: number, overrides: Partial<SetListing> = {}) {
  return buildSetListing({
    ...SERIES_FIELDS,
    setNumber: variant === 1 ? '71045' : `71045-${variant}`,
    name: `Figure ${variant}`,
    collectibleKind: 'single',
    isCollectibleFigure: true,
    minifigIds: [`fig-${variant}`],
    minifigQuantities: [1],
    ...overrides,
  });
}

export const RANDOM_PACK = buildSetListing({
  ...SERIES_FIELDS,
  setNumber: '71045-0',
  name: 'Series 25 - Random Box',
  collectibleKind: 'randomPack',
});

/** Twelve bags at $8 new, their figures, a random pack and the complete series `71045-13`. */
export function buildSeriesCatalog() {
  const variants = Array.from({ length: SERIES_SIZE }, (_, index) => index + 1);
  const minifigs = variants.map((variant) =>
    buildMinifigListing({ figId: `fig-${variant}`, bricklinkId: null, name: `Figure ${variant}` }),
  );
  const completeSeries = buildSetListing({
    ...SERIES_FIELDS,
    setNumber: '71045-13',
    name: 'Series 25 - Complete',
    collectibleKind: 'completeSeries',
    minifigIds: minifigs.map(({ figId }) => figId),
    minifigQuantities: minifigs.map(() => 1),
  });
  const singles = variants.map((variant) => buildSingleListing(variant));
  return { sets: [...singles, RANDOM_PACK, completeSeries], minifigs };
}
