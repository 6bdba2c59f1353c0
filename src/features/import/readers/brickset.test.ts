import { readLines } from '@test/importFiles';

const readBrickset = (...lines) => readLines('brickset', ...lines);

describe('Brickset sets', () => {
  it('reads the 2017 layout, whose rows have one more cell than its header', () => {
    const { entries } = readBrickset(
      'Number,Theme,Subtheme,Year,SetName,USPrice,Notes,QtyOwned,NewValue(USD)',
      '"10255-1","Icons","",2017,"Assembly Square",279.99,"In the attic",2,310.5000,',
    );

    expect(entries).toMatchObject([
      { kind: 'set', refId: '10255', quantity: 2, condition: 'unstated', notes: 'In the attic' },
    ]);
  });

  it('takes no retail price or market value as the price paid', () => {
    const { entries } = readBrickset(
      'Number,RRP (USD),Qty owned,Value new (USD)',
      '10255-1,279.99,1,310.50',
    );

    expect(entries[0].pricePaid).toBeNull();
  });

  it('takes no launch date as the purchase date', () => {
    const { entries } = readBrickset('Number,Qty owned,Launch date', '10255-1,1,"21/01/2017"');

    expect(entries[0].purchaseDate).toEqual({ dayFirst: null, monthFirst: null });
  });

  it('joins the number and the variant', () => {
    const { entries } = readBrickset('SetID,Number,Variant,QtyOwned', '901,620,3,1', '902,620,1,1');

    expect(entries.map((entry) => entry.refId)).toEqual(['620-3', '620']);
  });

  it.each(['10255.0', '"10,255"', '10 255'])('reads a number that was re-saved as %s', (number) => {
    const { entries } = readBrickset('Number,Variant,QtyOwned', `${number},1.0,1`);

    expect(entries[0].refId).toBe('10255');
  });

  it('keeps the leading zeros of a number', () => {
    expect(readBrickset('Number,QtyOwned', '001-1,1').entries[0].refId).toBe('001');
  });

  it.each(['OwnedBy', 'OwnCount'])('does not take %s as a quantity', (heading) => {
    const { entries } = readBrickset(`Number,Variant,${heading},QtyOwned`, '10255,1,18234,1');

    expect(entries[0].quantity).toBe(1);
  });

  it('skips a row with quantity 0 as not owned', () => {
    const file = readBrickset('Number,Qty owned,Wanted,Qty wanted,Priority', '10255-1,0,,0,1');

    expect(file).toMatchObject({ entries: [], skippedRows: [{ reason: 'notOwned' }] });
  });

  it('splits the total into new, used and unstated copies', () => {
    const { entries } = readBrickset(
      'Number,Variant,QtyOwned,QtyOwnedNew,QtyOwnedUsed',
      '10255,1,6,1,2',
    );

    expect(entries).toMatchObject([
      { quantity: 1, condition: 'markedNew' },
      { quantity: 2, condition: 'built' },
      { quantity: 3, condition: 'unstated' },
    ]);
  });

  it.each([
    ['Want', 'X'],
    ['Wanted', 'Yes'],
    ['Qty wanted', '2'],
  ])('sends a row whose %s is %s to the wishlist', (heading, cellText) => {
    const { entries } = readBrickset(`Number,QtyOwned,${heading}`, `10255-1,0,${cellText}`);

    expect(entries).toMatchObject([{ refId: '10255', destination: 'wishlist' }]);
  });

  it('reads a list of wanted sets that has no owned columns', () => {
    const { entries } = readBrickset('Number,Set name,Wanted,Qty wanted', '10255-1,Square,Yes,1');

    expect(entries).toMatchObject([{ refId: '10255', destination: 'wishlist' }]);
  });

  it('lists a set that is both owned and on the wishlist in both', () => {
    const { entries } = readBrickset('Number,Variant,Own,Want,QtyOwned', '10255,1,X,X,1');

    expect(entries.map((entry) => entry.destination)).toEqual(['collection', 'wishlist']);
  });

  it('ignores a flag that the user has labelled "Paid"', () => {
    const file = readBrickset('Number,Qty owned,Paid,,Paid', '10255-1,1,Yes,,Yes');

    expect(file).toMatchObject({ site: 'brickset', entries: [{ pricePaid: null, warnings: [] }] });
  });
});

describe('Brickset minifigures', () => {
  it.each(['MinifigNumber,OwnedInSets,OwnedLoose', 'MinifigNumber,QtyOwned,QtyOwnedLoose'])(
    'counts only loose minifigures under %s',
    (header) => {
      const file = readBrickset(header, 'sw453,5,2', 'sw518,3,0');

      expect(file).toMatchObject({
        entries: [{ kind: 'minifig', refId: 'sw453', quantity: 2 }],
        skippedRows: [{ reason: 'insideSets' }],
      });
    },
  );
});

describe('Brickset advanced collection manager', () => {
  const HEADER =
    'CollectionID,SetNumber,,DateAcquired,PricePaid,AdditionalPricePaid,Deleted,DateSold';

  it('adds the additional price to the price paid', () => {
    const { entries } = readBrickset(HEADER, '7,10255-1,,2019-03-02,249.99,12.50,No,');

    expect(entries).toMatchObject([
      { quantity: 1, pricePaid: { cents: 26249, currencyMark: 'missing' } },
    ]);
  });

  it('skips a deleted copy', () => {
    const file = readBrickset(HEADER, '7,10255-1,,,249.99,,Yes,');

    expect(file).toMatchObject({ entries: [], skippedRows: [{ reason: 'deleted' }] });
  });

  it('reads a copy with a sale date as sold', () => {
    const { entries } = readBrickset(HEADER, '7,10255-1,,,249.99,,No,2021-06-01');

    expect(entries[0].sale).toMatchObject({ price: null, date: { dayFirst: '2021-06-01' } });
  });
});
