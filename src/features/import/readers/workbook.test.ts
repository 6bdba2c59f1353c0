import { strToU8, zipSync } from 'fflate';

import { readBytes } from '@test/importFiles';

const RELATION_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FORMAT_CODES = ['General', 'yyyy-mm-dd', '#,##0.00 [$€-407]', '[$-409]0.00 _€'];

/** A cell is text, a number, or `[number, formatCode]`. */
function buildRowXml(cells, rowNumber) {
  const cellElements = cells.map((cell, columnIndex) => {
    const address = `${'ABCDEF'[columnIndex]}${rowNumber}`;
    const [value, formatCode = 'General'] = [cell].flat();
    return typeof value === 'string'
      ? `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`
      : `<c r="${address}" s="${FORMAT_CODES.indexOf(formatCode)}"><v>${value}</v></c>`;
  });
  return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
}

function readWorkbook(rowsBySheetName, firstRowNumber = 1) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relations = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATION_TYPE}/worksheet" Target="s${index}.xml"/>`,
  );
  const formats = FORMAT_CODES.map(
    (code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`,
  );
  const styles = FORMAT_CODES.map((_, index) => `<xf numFmtId="${164 + index}"/>`);
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relations.join('')}
      <Relationship Id="styles" Type="${RELATION_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${formats.join('')}</numFmts>
      <cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
  };
  names.forEach((name, index) => {
    const rows = rowsBySheetName[name].map((cells, rowIndex) =>
      buildRowXml(cells, firstRowNumber + rowIndex),
    );
    parts[`xl/s${index}.xml`] = `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;
  });
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return readBytes('spreadsheet', zipSync(Object.fromEntries(entries)));
}

async function readCell(heading, cell) {
  const { entries } = await readWorkbook({
    Sets: [
      ['Set', heading],
      [10255, cell],
    ],
  });
  return entries[0];
}

describe('a workbook cell', () => {
  it('gives its date in either order', async () => {
    const { purchaseDate } = await readCell('Bought', [44624, 'yyyy-mm-dd']);

    expect(purchaseDate).toEqual({ dayFirst: '2022-03-04', monthFirst: '2022-03-04' });
  });

  it('with three decimals is not taken for thousands', async () => {
    expect((await readCell('Paid', 33.333)).pricePaid.cents).toBe(3333);
  });

  it.each([
    ['#,##0.00 [$€-407]', 'EUR'],
    ['[$-409]0.00 _€', 'missing'],
  ])('in the format %s has the currency mark %s', async (formatCode, currencyMark) => {
    expect((await readCell('Paid', [240, formatCode])).pricePaid).toEqual({
      cents: 24000,
      currencyMark,
    });
  });

  it('that holds 8831-5 as 1 May 8831 gives that set', async () => {
    const { entries } = await readWorkbook({ Sets: [['Set'], [[2531618, 'yyyy-mm-dd']]] });

    expect(entries[0].refId).toBe('8831-5');
  });
});

describe('a workbook', () => {
  it("gives each sheet's rows the status in the sheet's name", async () => {
    const { entries } = await readWorkbook({
      Modulars: [['Set'], [10255]],
      'Sold 2024': [
        ['Set', 'Sale price'],
        [21318, 250],
      ],
      Wishlist: [['Set'], [75192]],
    });

    expect(entries).toMatchObject([
      { label: { sheetName: 'Modulars' }, destination: 'collection', sale: null },
      { label: { sheetName: 'Sold 2024' }, sale: { price: { cents: 25000 } } },
      { label: { sheetName: 'Wishlist' }, destination: 'wishlist' },
    ]);
  });

  it('omits a sheet without set numbers', async () => {
    const file = await readWorkbook({
      Summary: [
        ['Year', 'Spent'],
        [2023, 1840],
      ],
      Sets: [['Set'], [10255]],
    });

    expect(file).toMatchObject({ rowCount: 1, entries: [{ refId: '10255' }] });
  });

  it('is refused when it inflates to over 20 MB', async () => {
    const bytes = zipSync(
      { 'xl/sharedStrings.xml': new Uint8Array(21 * 1024 * 1024) },
      { level: 1 },
    );

    await expect(readBytes('spreadsheet', bytes)).rejects.toMatchObject({
      problem: { code: 'workbookTooLarge' },
    });
  });

  it('is refused when a cell lies beyond the row limit', async () => {
    await expect(readWorkbook({ Sets: [[10255]] }, 1_000_000)).rejects.toMatchObject({
      problem: { code: 'tooManyRows' },
    });
  });
});
