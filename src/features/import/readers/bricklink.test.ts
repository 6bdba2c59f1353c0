import { readLines, readXmlItems } from '@test/importFiles';

const buildSetItem = (tags = {}) => ({ ITEMTYPE: 'S', ITEMID: '10255-1', ...tags });

describe('BrickLink XML', () => {
  it('suggests the wishlist for a wanted list, with the maximum price as the target', () => {
    const file = readXmlItems(buildSetItem({ MAXPRICE: '210.5000' }));

    expect(file).toMatchObject({
      suggestedDestination: 'wishlist',
      entries: [{ quantity: 1, pricePaid: null, targetPrice: { cents: 21050 } }],
    });
  });

  it('reads a maximum price of -1 as no target', () => {
    const { entries } = readXmlItems(buildSetItem({ MAXPRICE: '-1.0000' }));

    expect(entries).toMatchObject([{ targetPrice: null, warnings: [] }]);
  });

  it('takes neither the asking price nor the listing date as the purchase', () => {
    const { entries } = readXmlItems(
      buildSetItem({ QTY: '2', PRICE: '320.00', DATEADDED: '1/25/2022' }),
    );

    expect(entries).toMatchObject([
      {
        destination: 'collection',
        quantity: 2,
        pricePaid: null,
        purchaseDate: { monthFirst: null },
      },
    ]);
  });

  it("takes the seller's cost, in the store's currency, as the price paid", () => {
    const { entries } = readXmlItems(
      buildSetItem({ QTY: '1', MYCOST: '.10', BASECURRENCYCODE: 'EUR' }),
    );

    expect(entries[0].pricePaid).toEqual({ cents: 10, currencyMark: 'EUR' });
  });

  it.each([
    ['P', 'part'],
    ['I', 'instructions'],
    ['O', 'box'],
    ['G', 'otherItemType'],
    ['', 'missingItemType'],
  ])("skips item type '%s' although it has a set's number", (itemType, reason) => {
    const { skippedRows } = readXmlItems(buildSetItem(), buildSetItem({ ITEMTYPE: itemType }));

    expect(skippedRows).toMatchObject([{ label: { rowNumber: 2 }, reason }]);
  });

  it('reads past a bare ampersand and decodes entities', () => {
    const { entries } = readXmlItems(
      buildSetItem({ REMARKS: 'Tom & Ann &amp; Jo &#40;attic&#41;' }),
    );

    expect(entries[0].notes).toBe('Tom & Ann & Jo (attic)');
  });

  it('reads past a bare less-than sign', () => {
    const { entries } = readXmlItems(buildSetItem({ REMARKS: 'Buy if < 200' }));

    expect(entries[0].notes).toBe('Buy if < 200');
  });

  it('reads a remark in a CDATA section', () => {
    const { entries } = readXmlItems(buildSetItem({ REMARKS: '<![CDATA[Top shelf]]>' }));

    expect(entries[0].notes).toBe('Top shelf');
  });

  it('truncates a remark to 5,000 characters with a warning', () => {
    const { entries } = readXmlItems(buildSetItem({ REMARKS: 'x'.repeat(1_000_000) }));

    expect(entries).toMatchObject([{ notes: 'x'.repeat(5000), warnings: [{ code: 'longNote' }] }]);
  });

  it('subtracts the filled quantity of a wanted item', () => {
    expect(readXmlItems(buildSetItem({ MINQTY: '5', QTYFILLED: '2' })).entries[0].quantity).toBe(3);
  });

  it('skips a wanted item whose quantity is filled', () => {
    const { skippedRows } = readXmlItems(buildSetItem({ MINQTY: '2', QTYFILLED: '2' }));

    expect(skippedRows).toMatchObject([{ reason: 'alreadyFilled' }]);
  });

  it('treats an empty tag as absent', () => {
    expect(readXmlItems(buildSetItem({ QTY: '', MINQTY: '2' })).entries[0].quantity).toBe(2);
  });

  it.each(['0', '-1'])('reads a minimum quantity of %s as one copy', (MINQTY) => {
    expect(readXmlItems(buildSetItem({ MINQTY })).entries[0].quantity).toBe(1);
  });

  it('limits 1,234 copies to 999 with a warning', () => {
    const { entries } = readXmlItems(buildSetItem({ MINQTY: '1,234' }));

    expect(entries).toMatchObject([
      { quantity: 999, warnings: [{ code: 'quantityLimit', cellText: '1234' }] },
    ]);
  });

  it('keeps the leading zeros of an id', () => {
    expect(readXmlItems(buildSetItem({ ITEMID: '0012' })).entries[0].refId).toBe('0012');
  });

  it('accepts lower-case tags', () => {
    expect(readXmlItems({ itemtype: 'm', itemid: 'SW0453' }).entries).toMatchObject([
      { kind: 'minifig', refId: 'sw0453' },
    ]);
  });

  it.each([
    ['N', 'S', 'sealed'],
    ['N', 'M', 'sealed'],
    ['N', '', 'sealed'],
    ['N', 'C', 'opened'],
    ['U', 'C', 'built'],
    ['U', 'I', 'incomplete'],
    ['X', '', 'unstated'],
  ])("reads condition '%s' with sub-condition '%s' as %s", (CONDITION, SUBCONDITION, expected) => {
    const { entries } = readXmlItems(buildSetItem({ CONDITION, SUBCONDITION }));

    expect(entries[0].condition).toBe(expected);
  });
});

describe('BrickLink orders', () => {
  const readOrderRows = (...rows) =>
    readLines(
      'bricklink',
      'Order ID,Order Date,Base Currency,Order Status,Location,Qty,Each,Item Type,Item Number',
      ...rows,
    );

  it('gives each item the date and currency of the order above it', () => {
    const file = readOrderRows(
      '11,4/5/2021,EUR,Completed,Germany,,,,',
      ',,,,,2,80.00,Set,21309-1',
      '12,6/7/2022,CAD,Completed,Canada,,,,',
      ',,,,,1,$310.00,Set,10255-1',
    );

    expect(file).toMatchObject({
      entries: [
        {
          pricePaid: { cents: 8000, currencyMark: 'EUR' },
          purchaseDate: { dayFirst: '2021-04-05' },
        },
        {
          pricePaid: { cents: 31000, currencyMark: 'CAD' },
          purchaseDate: { dayFirst: '2022-06-07' },
        },
      ],
      skippedRows: [],
    });
  });

  it("does not take the seller's location for a storage location", () => {
    const { entries } = readOrderRows('11,4/5/2021,EUR,Completed,Germany,1,80.00,Set,21309-1');

    expect(entries[0].location).toBe('');
  });

  it("refuses the orders that the user's store received", () => {
    const lines = ['Order ID,Buyer,Qty,Each,Item Type,Item Number', '11,ann,1,80.00,Set,21309-1'];

    expect(() => readLines('bricklink', ...lines)).toThrow('receivedOrders');
  });

  it('skips the items of a cancelled order', () => {
    const file = readOrderRows('11,4/5/2021,EUR,Cancelled,,,,,', ',,,,,2,80.00,Set,21309-1');

    expect(file.skippedRows).toMatchObject([{ reason: 'cancelledOrder' }]);
  });

  it('reads the price of an XML order as the price paid', () => {
    const { entries } = readLines(
      'bricklink',
      '<ORDERS><ORDER><ORDERID>11</ORDERID><ORDERDATE>4/5/2021</ORDERDATE>',
      '<BASECURRENCYCODE>GBP</BASECURRENCYCODE>',
      '<ITEM><ITEMID>21309-1</ITEMID><ITEMTYPE>S</ITEMTYPE><QTY>1</QTY><PRICE>80.0000</PRICE></ITEM>',
      '</ORDER></ORDERS>',
    );

    expect(entries).toMatchObject([
      { pricePaid: { cents: 8000, currencyMark: 'GBP' }, purchaseDate: { dayFirst: '2021-04-05' } },
    ]);
  });
});

describe('a BrickStore file', () => {
  it("gives the cost, in the inventory's currency, as the price paid", () => {
    const { entries } = readLines(
      'bricklink',
      '<BrickStoreXML><Inventory Currency="GBP"><Item><ItemID>21309-1</ItemID>',
      '<ItemTypeID>S</ItemTypeID><Qty>1</Qty><Price>150.000</Price><Cost>80.500</Cost>',
      '</Item></Inventory></BrickStoreXML>',
    );

    expect(entries[0].pricePaid).toEqual({ cents: 8050, currencyMark: 'GBP' });
  });
});

describe('BrickLink store inventory as text', () => {
  const HEADER =
    'Category,Condition,Sub-Condition,Description,Price,Quantity,Item No,My Cost,Currency';

  it('tells the item type from the start of the category', () => {
    const file = readLines(
      'bricklink',
      HEADER,
      '',
      'Sets / Icons,New,Sealed,,$320.00,1,10255-1,,USD',
      'Minifigures / Star Wars,Used,,,$9.00,3,sw0453,,USD',
      '"Parts / Minifigure, Head",Used,,,$0.10,1,3626,,USD',
      'Instructions / Icons,Used,,,$4.00,1,10255-1,,USD',
    );

    expect(file).toMatchObject({
      entries: [{ kind: 'set' }, { kind: 'minifig' }],
      skippedRows: [{ reason: 'part' }, { reason: 'instructions' }],
    });
  });

  it('settles a dollar sign by the currency column', () => {
    const { entries } = readLines(
      'bricklink',
      HEADER,
      'Sets / Icons,New,,,$320.00,1,10255-1,$5.100,CAD',
    );

    expect(entries[0].pricePaid).toEqual({ cents: 510, currencyMark: 'CAD' });
  });

  it('reads a quotation mark in the tab-separated export as text', () => {
    const lines = [
      HEADER,
      'Minifigures / Town,Used,,"Big Al" the barber,$3.00,1,twn221,,USD',
      'Sets / Icons,Used,Complete,,$200.00,1,10255-1,,USD',
    ];

    const { entries } = readLines('bricklink', ...lines.map((line) => line.replaceAll(',', '\t')));

    expect(entries.map((entry) => entry.refId)).toEqual(['twn221', '10255']);
  });
});
