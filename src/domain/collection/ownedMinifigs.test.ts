import { buildMinifig, type MinifigListing, USD_EXCHANGE } from '@test/factories';

import {
  countOutdatedMinifigs,
  filterMinifigs,
  isStandalone,
  type MinifigCopies,
  sortMinifigs,
  sumMinifigs,
} from './ownedMinifigs';

const IN_SEALED_SET: MinifigCopies = {
  quantity: 2,
  condition: 'sealed',
  setNumber: '10255',
  source: 'set',
  ownValue: null,
};
const TRADED: MinifigCopies = {
  quantity: 1,
  condition: 'opened',
  setNumber: null,
  source: 'trade',
  ownValue: null,
};

/** Costs $8 new and $6 used unless `listing` overrides that. */
function buildOwnedMinifig(
  listing: Partial<MinifigListing> = {},
  copies = [IN_SEALED_SET, TRADED],
) {
  const minifig = buildMinifig(listing);
  return { figId: minifig.refId, minifig, searchText: '', copies };
}

test('countOutdatedMinifigs judges each copy by the price of its own condition', () => {
  const figure = buildOwnedMinifig({ newPriceDate: '2026-05-01', usedPriceDate: '2026-05-02' });

  expect(countOutdatedMinifigs([figure], '2026-06-01')).toBe(2);
});

describe('sumMinifigs', () => {
  it('values sealed copies at the new price and others at the used price', () => {
    expect(sumMinifigs([buildOwnedMinifig()], USD_EXCHANGE)).toEqual({
      valueCents: 2200,
      copyCount: 3,
      estimatedCount: 0,
      unpricedCount: 0,
    });
  });

  it('takes the own value of a standalone copy in place of its market price', () => {
    const copies = [
      IN_SEALED_SET,
      { ...TRADED, ownValue: { cents: 5000, currency: 'USD' } } as const,
    ];

    expect(sumMinifigs([buildOwnedMinifig({}, copies)], USD_EXCHANGE).valueCents).toBe(6600);
  });

  it('sums only the included copies', () => {
    expect(sumMinifigs([buildOwnedMinifig()], USD_EXCHANGE, isStandalone).valueCents).toBe(600);
  });

  it('has an unknown value if no copy has a price', () => {
    const figure = buildOwnedMinifig({ newPrice: null, usedPrice: null });

    expect(sumMinifigs([figure], USD_EXCHANGE)).toMatchObject({
      valueCents: null,
      unpricedCount: 3,
    });
  });
});

describe('filterMinifigs', () => {
  it.each([
    { source: 'set', expectedCopies: [[IN_SEALED_SET]] },
    { source: 'trade', expectedCopies: [[TRADED]] },
    { source: 'purchase', expectedCopies: [] },
  ] as const)('keeps only the copies of source $source', ({ source, expectedCopies }) => {
    const figures = filterMinifigs([buildOwnedMinifig()], { source, isExclusiveOnly: false });

    expect(figures.map(({ copies }) => copies)).toEqual(expectedCopies);
  });

  it('keeps only exclusive figures', () => {
    const figures = [buildOwnedMinifig(), buildOwnedMinifig({ exclusive: true })];

    expect(filterMinifigs(figures, { source: null, isExclusiveOnly: true })).toEqual([figures[1]]);
  });
});

describe('sortMinifigs', () => {
  it.each([
    { key: 'value', expectedNames: ['Zane', 'Éowyn', 'Anakin'] },
    { key: 'quantity', expectedNames: ['Éowyn', 'Anakin', 'Zane'] },
    { key: 'name', expectedNames: ['Anakin', 'Éowyn', 'Zane'] },
  ] as const)('sorts by $key', ({ key, expectedNames }) => {
    const figures = [
      buildOwnedMinifig({ name: 'Anakin', newPrice: null }, [IN_SEALED_SET]),
      buildOwnedMinifig({ name: 'Zane', usedPrice: 50 }, [TRADED]),
      buildOwnedMinifig({ name: 'Éowyn' }),
    ];

    const names = sortMinifigs(figures, key, USD_EXCHANGE).map(({ minifig }) => minifig?.name);

    expect(names).toEqual(expectedNames);
  });
});
