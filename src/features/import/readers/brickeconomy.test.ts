import { readLines, readPurchaseRows } from '@test/importFiles';

describe('BrickEconomy, one row per set', () => {
  const readSetRows = (...rows) =>
    readLines('brickeconomy', 'Number,Theme,Subtheme,Year,Name,Owned,Wanted,Retail', ...rows);

  it('reads Owned as a count, and no price paid from Retail', () => {
    const { entries } = readSetRows('10255-1,Icons,,2017,Assembly Square,2,0,$299.99');

    expect(entries).toMatchObject([{ destination: 'collection', quantity: 2, pricePaid: null }]);
  });

  it('sends a row with Owned 0 and Wanted 1 to the wishlist', () => {
    const { entries } = readSetRows('10255-1,Icons,,2017,Assembly Square,0,1,$299.99');

    expect(entries).toMatchObject([{ destination: 'wishlist' }]);
  });

  it('tells a minifigure id from a set number that starts with letters', () => {
    const { entries } = readSetRows('sw0453,,,,Trooper,1,0,0', 'COMCON001-1,,,,Exclusive,1,0,0');

    expect(entries.map((entry) => entry.kind)).toEqual(['minifig', 'set']);
  });
});

describe('BrickEconomy, one row per copy', () => {
  it('keeps the price paid, date, condition and notes', () => {
    const { entries } = readLines(
      'brickeconomy',
      'Number,Theme,Subtheme,Year,SetName,Retail,Paid,Value,Condition,Date,Notes',
      '75192-1,Star Wars,,2017,Falcon,$849.99,"$1,250.50",$900.00,New,7/13/2025,"Signed, boxed"',
    );

    expect(entries).toMatchObject([
      {
        quantity: 1,
        pricePaid: { cents: 125050, currencyMark: 'dollar' },
        purchaseDate: { dayFirst: '2025-07-13', monthFirst: '2025-07-13' },
        condition: 'sealed',
        notes: 'Signed, boxed',
      },
    ]);
  });

  it.each([
    ['UsedAsNew', 'opened'],
    ['UsedComplete', 'built'],
    ['UsedIncomplete', 'incomplete'],
    ['used (as new)', 'opened'],
    ['Dusty', 'unstated'],
  ])('reads condition %s as %s', (cellText, expected) => {
    expect(readPurchaseRows(`10255-1,,${cellText},,`).entries[0].condition).toBe(expected);
  });

  it('tells a price of 0 from a blank', () => {
    const { entries } = readPurchaseRows('10255-1,€0.00,New,,', '10255-1,,New,,');

    expect(entries.map((entry) => entry.pricePaid)).toEqual([
      { cents: 0, currencyMark: 'EUR' },
      null,
    ]);
  });

  it.each([
    ['25/12/2024', '2025-08-04'],
    ['12/25/2024', '2025-04-08'],
  ])('lets %s settle the order of the other dates', (settlingDate, expected) => {
    const { entries } = readPurchaseRows(
      '10255-1,,New,04/08/2025,',
      `75192-1,,New,${settlingDate},`,
    );

    expect(entries[0].purchaseDate).toEqual({ dayFirst: expected, monthFirst: expected });
  });

  it('leaves the order open when no row settles it', () => {
    const { entries } = readPurchaseRows('10255-1,,New,04/08/2025,');

    expect(entries[0].purchaseDate).toEqual({ dayFirst: '2025-08-04', monthFirst: '2025-04-08' });
  });

  it.each([
    ['invalidPrice', '10255-1,#VALUE!,New,,', '#VALUE!'],
    ['invalidPrice', '10255-1,$99999999.00,New,,', '$99999999.00'],
    ['unsupportedCurrency', '10255-1,1999 kr,New,,', '1999 kr'],
    ['invalidDate', '10255-1,,New,31/02/2024,', '31/02/2024'],
  ])('keeps the copy and warns with %s for %s', (code, row, cellText) => {
    expect(readPurchaseRows(row).entries).toMatchObject([
      { pricePaid: null, purchaseDate: { dayFirst: null }, warnings: [{ code, cellText }] },
    ]);
  });
});
