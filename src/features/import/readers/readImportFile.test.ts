import { encodeLines, readBytes, readLines, readPurchaseRows } from '@test/importFiles';

describe('a re-saved file', () => {
  const TEXT = 'Number,Paid,Condition,Date\n75192-1,"£1,250.50",New,2025-06-05\n';

  it.each([
    [
      'semicolons and decimal commas',
      encodeLines('Number;Paid;Condition;Date', '75192-1;1.250,50 £;New;05.06.2025'),
    ],
    ['tabs', encodeLines('Number\tPaid\tCondition\tDate', '75192-1\t£1,250.50\tNew\t2025-06-05')],
    [
      'a space after each comma',
      encodeLines('Number, Paid, Condition, Date', '75192-1, "£1,250.50", New, 2025-06-05'),
    ],
    ['a byte-order mark', encodeLines(`\uFEFF${TEXT}`)],
    ['UTF-16', Uint8Array.from(Buffer.from(`\uFEFF${TEXT}`, 'utf16le'))],
    ['Windows-1252', Uint8Array.from(Buffer.from(TEXT, 'latin1'))],
    ['upper case', encodeLines(TEXT.toUpperCase())],
    ['title rows', encodeLines('sep=,', 'My "sets', '', TEXT)],
    ['blank rows', encodeLines(TEXT.replaceAll('\n', '\n\n,,,\n  \n'))],
    ['mixed line ends', encodeLines(TEXT.replace('\n', '\r').replace('\n', '\r\n'))],
  ])('gives the same item with %s', async (_, bytes) => {
    expect(await readBytes('brickeconomy', bytes)).toMatchObject({
      entries: [
        {
          refId: '75192',
          pricePaid: { cents: 125050 },
          condition: 'sealed',
          purchaseDate: { dayFirst: '2025-06-05', monthFirst: '2025-06-05' },
        },
      ],
      skippedRows: [],
    });
  });

  it('leaves the currency open when Windows-1252 has made its symbol unreadable', async () => {
    const { entries } = await readBytes(
      'brickeconomy',
      Uint8Array.from(Buffer.from(TEXT, 'latin1')),
    );

    expect(entries[0].pricePaid.currencyMark).toBe('missing');
  });

  it('numbers rows as a spreadsheet does', () => {
    const { entries } = readLines(
      'rebrickable',
      'My sets',
      '',
      'Set Number,Quantity',
      '',
      '75192-1,1',
    );

    expect(entries[0].label.rowNumber).toBe(5);
  });

  it('skips a row of totals', () => {
    const file = readLines(
      'brickset',
      'SetID,Number,Variant,QtyOwned',
      '7,620,3,1',
      'Total,620,3,1',
    );

    expect(file).toMatchObject({
      entries: [{ refId: '620-3' }],
      skippedRows: [{ reason: 'totalRow' }],
    });
  });

  it('skips a row whose unquoted comma has shifted its cells', () => {
    const { skippedRows } = readPurchaseRows('10255-1,$5.00,New,,', '75192-1,$1,250.50,New,,Attic');

    expect(skippedRows).toMatchObject([{ label: { number: '75192-1' }, reason: 'extraCells' }]);
  });
});

describe("another site's export", () => {
  it.each([
    ['brickset', 'Number,Theme,Subtheme,Year,SetName,QtyOwned'],
    ['brickset', 'Number,Variant,Name,Owned,Wanted,QtyOwned'],
    ['brickeconomy', 'Number,Theme,Subtheme,Year,SetName,Paid'],
    ['brickeconomy', 'Number,Name,Owned,Wanted,Retail'],
    ['rebrickable', 'Set Number,Quantity'],
  ])('is recognised as %s by the header %s', (expectedSite, header) => {
    expect(readLines('bricklink', header, '10255-1').site).toBe(expectedSite);
  });
});

describe("columns added to a site's export", () => {
  it('are read where their headings are known', () => {
    const { entries } = readLines(
      'brickset',
      'Number,Qty owned,Cost,Date bought',
      '10255-1,1,199,2020-05-17',
    );

    expect(entries).toMatchObject([
      { pricePaid: { cents: 19900 }, purchaseDate: { dayFirst: '2020-05-17' } },
    ]);
  });

  it("are named as unread, unlike the site's own and empty ones", () => {
    const file = readLines(
      'brickset',
      'Number,Theme,Qty owned,Lent to,Spare',
      '10255-1,Icons,1,Ann,',
    );

    expect(file.unreadColumns.map((column) => column.heading)).toEqual(['Lent to']);
  });

  it('settle whether a Rebrickable list is owned', () => {
    const file = readLines('rebrickable', 'Set Number,Quantity,Status', '10255-1,1,Wanted');

    expect(file).toMatchObject({
      suggestedDestination: null,
      entries: [{ destination: 'wishlist' }],
    });
  });
});

describe('a file that is refused', () => {
  it.each(
    [
      ['emptyFile', encodeLines(' ', '')],
      ['noRows', encodeLines('Set Number,Quantity', '')],
      ['noRows', encodeLines('<INVENTORY></INVENTORY>')],
      ['webPage', encodeLines('<!DOCTYPE html>', '<title>Sign in</title>')],
      ['unsupportedWorkbook', encodeLines('PK\x03\x04\x14\x00[Content_Types].xml')],
      ['unsupportedWorkbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0)],
      ['partsList', encodeLines('Part,Color,Quantity', '3001,4,12')],
      ['partsList', encodeLines('Part,Color,Quantity,Set Num', '3001,4,12,75192-1')],
      [
        'partsList',
        encodeLines(
          '<INVENTORY><ITEM><ITEMTYPE>P</ITEMTYPE><ITEMID>3001</ITEMID></ITEM></INVENTORY>',
        ),
      ],
      ['backupFile', encodeLines('{"format":"studbook-backup","version":1}')],
      ['unknownXml', encodeLines('<?xml version="1.0"?><rss></rss>')],
      [
        'malformedXml',
        encodeLines('<INVENTORY><ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>10255-1</ITEMID></ITEM><ITEM>'),
      ],
      ['unclosedQuote', encodeLines('Set Number,Quantity', '"75192-1,1', '10255-1,1')],
      ['notList', encodeLines('%PDF-1.7', '10255 0 obj')],
      ['linesInOneCell', encodeLines('"Set Number,Quantity";;', '"75192-1,1";;')],
      ['tooManyColumns', encodeLines('Set Number,Quantity', `75192-1,1${',x'.repeat(300)}`)],
      ['fileTooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
      ['tooManyRows', encodeLines('Set Number,Quantity', '75192-1,1\n'.repeat(50_001))],
    ].map(([code, bytes]) => ({ code, bytes })),
  )('names the cause $code', async ({ code, bytes }) => {
    await expect(readBytes('rebrickable', bytes)).rejects.toMatchObject({ problem: { code } });
  });
});
