import { readSpreadsheet } from '@test/importFiles';

const readEntries = (...lines) => readSpreadsheet(...lines).entries;

function listStatuses(...lines) {
  return readEntries(...lines).map(({ sale, destination }) => (sale ? 'sold' : destination));
}

describe('amounts', () => {
  it('divides a total by the quantity', () => {
    expect(readEntries('Set,Qty,Total paid', '10255,3,600')[0].pricePaid.cents).toBe(20000);
  });

  it('divides a cost that is the quantity times a price', () => {
    expect(readEntries('Set,Qty,Price,Cost', '10255,3,200,600')[0].pricePaid.cents).toBe(20000);
  });

  it.each([
    ['Paid', '£200', 'GBP'],
    ['Paid (EUR)', '200', 'EUR'],
    ['Preis in €', '200', 'EUR'],
    ['Paid (CAD)', '$200', 'CAD'],
    ['Paid (EUR)', '£200', 'GBP'],
    ['Paid (EUR)', '$200', 'dollar'],
  ])('under "%s", reads %s as %s', (heading, cellText, expected) => {
    expect(readEntries(`Set,${heading}`, `10255,${cellText}`)[0].pricePaid.currencyMark).toBe(
      expected,
    );
  });

  it('leaves a price blank when its heading names an unsupported currency', () => {
    expect(readEntries('Set,Pris NOK', '10255,2799')).toMatchObject([
      { pricePaid: null, warnings: [{ code: 'unsupportedCurrency' }] },
    ]);
  });

  it('reads "Gift" as a price of 0', () => {
    expect(readEntries('Set,Paid', '10255,Gift')[0].pricePaid.cents).toBe(0);
  });
});

describe('ownership', () => {
  it('follows a status column', () => {
    const statuses = listStatuses('Set,Status', '10255,Own', '21318,Wunschliste', '75192,Vendu');

    expect(statuses).toEqual(['collection', 'wishlist', 'sold']);
  });

  it('follows "Sold" in a condition column', () => {
    expect(listStatuses('Set,Condition', '10255,Sealed', '21318,Sold')).toEqual([
      'collection',
      'sold',
    ]);
  });

  it('follows a note that reports a sale', () => {
    expect(listStatuses('Set,Notes', '10255,Sold out everywhere', '21318,Sold to Ann')).toEqual([
      'collection',
      'sold',
    ]);
  });

  it('is not read from a column that says how a set was acquired', () => {
    expect(listStatuses('Set,How', '10255,Bought', '21318,Gift')).toEqual([
      'collection',
      'collection',
    ]);
  });

  it.each(['10255 - sold', '10255 Assembly Square (sold)'])(
    'applies "%s" to its row only',
    (line) => {
      expect(listStatuses(line, '21318')).toEqual(['sold', 'collection']);
    },
  );

  it('follows a buyer under "Sold to"', () => {
    expect(listStatuses('Set,Sold to', '10255,', '21318,Ann')).toEqual(['collection', 'sold']);
  });

  it('treats "Listed" under "Sold?" as owned', () => {
    const statuses = listStatuses('Set,Sold?', '10255,Listed', '21318,Yes', '75192,No', '10264,No');

    expect(statuses[0]).toBe('collection');
  });

  it('follows subheadings', () => {
    const statuses = listStatuses('Set no', '10255', 'SOLD', '21318', 'My wishlist', '75192');

    expect(statuses).toEqual(['collection', 'sold', 'wishlist']);
  });

  it('follows a wanted flag despite a quantity', () => {
    expect(listStatuses('Set,Qty,Wanted', '10255,1,x')).toEqual(['wishlist']);
  });

  it('keeps the owned copies of a row that also counts wanted ones', () => {
    expect(listStatuses('Set,Owned,Wanted', '10255,2,1')).toEqual(['collection', 'wishlist']);
  });

  it.each([
    ['Owned', '1', ''],
    ['Purchased?', 'Yes', 'No'],
    ['Acquired', 'TRUE', 'FALSE'],
  ])('follows a checklist headed "%s"', (heading, yesText, noText) => {
    const entries = readEntries(`Set,${heading}`, `10255,${yesText}`, `21318,${noText}`);

    expect(entries).toMatchObject([{ refId: '10255' }]);
  });

  it.each(['New,Used', 'Sealed qty,Open qty'])('counts the copies under %s', (headings) => {
    expect(readEntries(`Set,${headings}`, '10255,2,1')).toMatchObject([
      { quantity: 2, condition: 'sealed' },
      { quantity: 1, condition: 'built' },
    ]);
  });

  it('is not assumed for an unknown status', () => {
    const { skippedRows } = readSpreadsheet('Set,Status', '10255,Owned', '21318,Given away');

    expect(skippedRows).toMatchObject([{ label: { number: '21318' }, reason: 'unknownStatus' }]);
  });
});

describe('sales', () => {
  it('reads the price, fees and date', () => {
    const [entry] = readEntries('Set,Sold for,eBay fees,Date sold', '10255,410,-53.30,2024-06-01');

    expect(entry.sale).toMatchObject({
      price: { cents: 41000 },
      feesCents: 5330,
      date: { dayFirst: '2024-06-01' },
    });
  });

  it('takes a sale date over the status "Owned"', () => {
    expect(listStatuses('Set,Status,Date sold', '10255,Owned,2024-06-01')).toEqual(['sold']);
  });

  it('splits a partly sold row', () => {
    expect(readEntries('Set,Qty,Qty sold,Sale price each', '40567,5,2,42')).toMatchObject([
      { quantity: 3, sale: null },
      { quantity: 2, sale: { price: { cents: 8400 } } },
    ]);
  });

  it('does not subtract the sold copies from a count of those in stock', () => {
    expect(readEntries('Set,In stock,Sold', '40567,5,2')).toMatchObject([
      { quantity: 5, sale: null },
      { quantity: 2, sale: {} },
    ]);
  });

  it.each([
    ['Paid,Sale price', 'sold'],
    ['RRP,Sale price', 'collection'],
    ['Paid,Avg sold price', 'collection'],
    ['Paid,BrickLink 6 month sold', 'collection'],
  ])('reads a row with amounts under %s as %s', (headings, expected) => {
    expect(listStatuses(`Set,${headings}`, '10255,200,300', '21318,150,')[0]).toBe(expected);
  });

  it('keeps a row that is for sale owned', () => {
    const statuses = listStatuses(
      'Set,Paid,For sale,Sell price',
      '10255,200,Yes,300',
      '21318,150,No,',
    );

    expect(statuses).toEqual(['collection', 'collection']);
  });

  it('does not take a sale price of 0 for a sale', () => {
    expect(listStatuses('Set,Sold for', '10255,0.00', '21318,200')).toEqual(['collection', 'sold']);
  });

  it('keeps a row owned, with a warning, when every row has a selling price', () => {
    expect(readEntries('Set,Selling price', '10255,400')).toMatchObject([
      { sale: null, warnings: [{ code: 'unusedSalePrice' }] },
    ]);
  });

  it('omits fees in another currency with a warning', () => {
    expect(readEntries('Set,Sold for,Fees', '10255,€410,£50')).toMatchObject([
      { sale: { feesCents: 0 }, warnings: [{ code: 'feesCurrency' }] },
    ]);
  });
});

it.each(['Total', 'Summe', 'Totaal', 'I alt'])(
  'skips the sum of the set numbers beside "%s"',
  (label) => {
    expect(
      readEntries('Set,Name', '10255,Square', '21318,Tree House', `31573,${label}`),
    ).toHaveLength(2);
  },
);

it.each([
  ['a repeated header', 'Theme,Set,Paid,Tax'],
  ['a subheading', 'Ideas,,,'],
  ['an unlabelled total', ',,350,0'],
])('ignores %s', (_, line) => {
  const file = readSpreadsheet('Theme,Set,Paid,Tax', ',10255,200,0', line, ',21318,150,0');

  expect(file.skippedRows).toMatchObject([{ reason: 'noItem' }]);
});
