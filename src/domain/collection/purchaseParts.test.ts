import fc from 'fast-check';

import { buildOwnedItem, buildSale, createTestId } from '@test/factories';

import { sumQuantities } from './itemCounts';
import { CONDITIONS } from './ownedItem';
import {
  editParts,
  findFirstSaleDate,
  getMaxSoldQuantity,
  revertSale,
  sellCopies,
} from './purchaseParts';

const sale = buildSale();
const createId = () => 'new';
const keptPart = buildOwnedItem({ id: 'kept', quantity: 3 });
const soldPart = { ...keptPart, id: 'sold', quantity: 2, sale };

describe('sellCopies', () => {
  it('keeps one record when every copy is sold', () => {
    expect(sellCopies([keptPart], 'kept', { quantity: 3, sale }, createId)).toEqual([
      { ...keptPart, sale },
    ]);
  });

  it('moves the copies of a partial sale to a new part of the purchase', () => {
    expect(sellCopies([keptPart], 'kept', { quantity: 1, sale }, createId)).toMatchObject([
      { id: 'kept', quantity: 2, sale: null },
      { id: 'new', purchaseId: 'kept', quantity: 1, sale },
    ]);
  });

  it('reduces the unsold quantity when the quantity of a sale is raised', () => {
    expect(sellCopies([keptPart, soldPart], 'sold', { quantity: 5, sale }, createId)).toEqual([
      { ...soldPart, quantity: 5 },
    ]);
  });

  it.each([
    ['kept', 4],
    ['sold', 6],
  ])('rejects a sale of the %s part that covers %i copies', (id, quantity) => {
    expect(() => sellCopies([keptPart, soldPart], id, { quantity, sale }, createId)).toThrow(
      RangeError,
    );
  });
});

describe('editParts', () => {
  it('restores a copy as unsold when the quantity of a sale is lowered', () => {
    expect(editParts([soldPart], [{ id: 'sold', quantity: 1 }], createId)).toMatchObject([
      { id: 'sold', quantity: 1, sale },
      { id: 'new', quantity: 1, sale: null },
    ]);
  });

  it('adds a returned copy to the unsold part', () => {
    expect(editParts([keptPart, soldPart], [{ id: 'sold', quantity: 1 }], createId)).toMatchObject([
      { id: 'kept', quantity: 4 },
      { id: 'sold', quantity: 1 },
    ]);
  });

  it.each([
    { purchasePrice: { cents: 4000, currency: 'EUR' } },
    { purchaseDate: '2020-01-01' },
    { source: 'trade' },
  ] as const)('applies %j to every part', (changes) => {
    expect(editParts([keptPart, soldPart], [{ id: 'kept', ...changes }], createId)).toMatchObject([
      changes,
      changes,
    ]);
  });

  it('does not merge a returned copy into a part at the quantity limit', () => {
    const parts = [{ ...keptPart, quantity: 999 }, soldPart];

    const editedParts = editParts(parts, [{ id: 'sold', quantity: 1 }], createId);

    expect(editedParts.map(({ quantity }) => quantity)).toEqual([999, 1, 1]);
  });

  it('does not change the location of the other parts', () => {
    expect(
      editParts([keptPart, soldPart], [{ id: 'kept', location: 'Loft' }], createId),
    ).toMatchObject([{ location: 'Loft' }, { location: '' }]);
  });

  it('splits off the copies that an edit applies to', () => {
    expect(
      editParts([keptPart], [{ id: 'kept', condition: 'built', editedCount: 1 }], createId),
    ).toMatchObject([
      { id: 'kept', quantity: 2, condition: 'sealed' },
      { id: 'new', quantity: 1, condition: 'built' },
    ]);
  });

  it('merges unsold parts that have become equal', () => {
    const builtPart = { ...keptPart, id: 'built', quantity: 1, condition: 'built' } as const;
    const edits = ['kept', 'built'].map((id) => ({ id, condition: 'opened' }) as const);

    expect(editParts([keptPart, builtPart], edits, createId)).toEqual([
      { ...keptPart, quantity: 4, condition: 'opened' },
    ]);
  });
});

describe('revertSale', () => {
  it('returns the copies to the part that they were split from', () => {
    expect(revertSale([keptPart, soldPart], 'sold')).toEqual([{ ...keptPart, quantity: 5 }]);
  });

  it.each([
    ['has another condition', { condition: 'built' }],
    ['has another location', { location: 'Loft' }],
    ['has an own value', { ownValue: { cents: 4000, currency: 'USD' } }],
    ['would exceed the quantity limit', { quantity: 998 }],
    ['is sold too', { sale }],
  ] as const)('does not merge the copies if the other part %s', (_title, changes) => {
    const otherPart = { ...keptPart, ...changes };

    expect(revertSale([otherPart, soldPart], 'sold')).toEqual([
      otherPart,
      { ...soldPart, sale: null },
    ]);
  });
});

test('findFirstSaleDate gives the earliest sale of any part', () => {
  const earlierPart = { ...soldPart, sale: buildSale({ date: '2026-08-01' }) };

  expect(findFirstSaleDate([keptPart, soldPart, earlierPart])).toBe('2026-08-01');
});

test('no sequence of sales, undone sales and edits changes the number of copies', () => {
  const step = fc.record({
    action: fc.constantFrom('sell', 'revert', 'edit'),
    partIndex: fc.nat(),
    count: fc.nat(),
    condition: fc.constantFrom(...CONDITIONS),
  });

  function applyStep(parts, { action, partIndex, count, condition }) {
    const part = parts[partIndex % parts.length];
    const quantity = 1 + (count % getMaxSoldQuantity(parts, part));
    if (action === 'sell') return sellCopies(parts, part.id, { quantity, sale }, createTestId);
    if (action === 'revert') return revertSale(parts, part.id);
    const scope = part.sale ? { quantity } : { editedCount: quantity };
    return editParts(parts, [{ id: part.id, condition, ...scope }], createTestId);
  }

  const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
    expect(sumQuantities(steps.reduce(applyStep, [{ ...keptPart, quantity: 7 }]))).toBe(7);
  });
  fc.assert(property, { seed: 20270108, numRuns: 500 });
});
