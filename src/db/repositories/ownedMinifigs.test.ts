import type { OwnedItem } from '@/domain/collection/ownedItem';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSetListing } from '@test/factories';

import { countOwnedMinifigs, listOwnedMinifigs } from './ownedMinifigs';

const FIG_ID = 'fig-014655';
const STANDALONE_FIGURE = { kind: 'minifig', refId: FIG_ID } as const;
const SALE = { priceCents: 100, feesCents: 0, currency: 'USD', date: '2026-12-01' } as const;

/** Set 10255 holds two copies of `FIG_ID`. */
function createAppOwning(ownedItems: Partial<OwnedItem>[]) {
  return createTestApp({
    sets: [buildSetListing({ minifigIds: [FIG_ID], minifigQuantities: [2] })],
    minifigs: [buildMinifigListing()],
    ownedItems: ownedItems.map((overrides) => buildOwnedItem(overrides)),
  });
}

describe('countOwnedMinifigs', () => {
  it("multiplies a figure's quantity by the set's", async () => {
    const { runtime } = await createAppOwning([{ quantity: 3 }]);

    expect(await runtime.database.read(countOwnedMinifigs)).toBe(6);
  });

  it('excludes sold sets and sold minifigures', async () => {
    const { runtime } = await createAppOwning([
      { sale: SALE },
      { ...STANDALONE_FIGURE, sale: SALE },
    ]);

    expect(await runtime.database.read(countOwnedMinifigs)).toBe(0);
  });

  it("reflects a later correction of an owned set's contents", async () => {
    const { runtime, server } = await createAppOwning([{}]);
    server.publish({ sets: [buildSetListing({ minifigIds: [FIG_ID], minifigQuantities: [5] })] });

    await syncCatalog(runtime);

    expect(await runtime.database.read(countOwnedMinifigs)).toBe(5);
  });
});

describe('listOwnedMinifigs', () => {
  it('merges the copies in a set and the standalone copies into one figure', async () => {
    const { runtime } = await createAppOwning([
      { condition: 'built' },
      { ...STANDALONE_FIGURE, source: 'trade' },
    ]);

    expect(await runtime.database.read(listOwnedMinifigs)).toMatchObject([
      {
        minifig: { name: 'Film Noir Detective' },
        copies: [
          { quantity: 2, condition: 'built', setNumber: '10255', source: 'set' },
          { quantity: 1, condition: 'sealed', setNumber: null, source: 'trade' },
        ],
      },
    ]);
  });

  it('reads the own value of a standalone figure, and not that of a set', async () => {
    const ownValue = { cents: 5000, currency: 'EUR' } as const;
    const { runtime } = await createAppOwning([{ ownValue }, { ...STANDALONE_FIGURE, ownValue }]);

    expect(await runtime.database.read(listOwnedMinifigs)).toMatchObject([
      { copies: [{ ownValue: null }, { ownValue }] },
    ]);
  });

  it('keeps a standalone figure that the catalog lacks', async () => {
    const { runtime } = await createAppOwning([{ kind: 'minifig', refId: 'fig-999999' }]);

    expect(await runtime.database.read(listOwnedMinifigs)).toMatchObject([
      { figId: 'fig-999999', minifig: null },
    ]);
  });
});
