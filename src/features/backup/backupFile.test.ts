import { encodeLines } from '@test/importFiles';

import { parseBackup } from './backupFile';
import VERSION_1_BACKUP from './fixtures/backupVersion1.json';
import VERSION_2_BACKUP from './fixtures/backupVersion2.json';

const TEXT = JSON.stringify(VERSION_1_BACKUP);
const VERSION_2_TEXT = JSON.stringify(VERSION_2_BACKUP);

describe('parseBackup', () => {
  // Users keep such files for years: add a fixture for a new version, and never edit this one.
  it('opens a version 1 backup', () => {
    expect(parseBackup(encodeLines(TEXT))).toMatchObject({
      createdOn: '2026-12-30',
      data: VERSION_1_BACKUP.data,
    });
  });

  it('opens a version 2 backup', () => {
    expect(parseBackup(encodeLines(VERSION_2_TEXT)).data).toMatchObject(VERSION_2_BACKUP.data);
  });

  it('opens a backup that an editor only indented', () => {
    const text = JSON.stringify(VERSION_2_BACKUP, null, 4);

    expect(parseBackup(encodeLines(text)).data.ownedItems).toHaveLength(3);
  });

  it.each([
    ['a changed quantity', VERSION_2_TEXT.replace('"quantity":2', '"quantity":3')],
    ['a changed date', VERSION_2_TEXT.replace('2026-12-30', '2026-12-29')],
    ['a changed version', VERSION_2_TEXT.replace('"version":2', '"version":1')],
    ['no checksum', JSON.stringify({ ...VERSION_2_BACKUP, checksum: undefined })],
  ])('refuses a version 2 backup with %s', (_, text) => {
    expect(() => parseBackup(encodeLines(text))).toThrow('altered');
  });

  it('joins the parts of a record that version 1 split into one purchase', () => {
    const [item] = VERSION_1_BACKUP.data.ownedItems;
    const data = { ...VERSION_1_BACKUP.data, ownedItems: [item, { ...item, id: 'split' }] };

    const backup = parseBackup(encodeLines(JSON.stringify({ ...VERSION_1_BACKUP, data })));

    expect(backup.data.ownedItems.map(({ purchaseId }) => purchaseId)).toEqual([item.id, item.id]);
  });

  it('opens a backup that an editor saved with a byte-order mark', () => {
    expect(parseBackup(encodeLines(`\uFEFF${TEXT}`)).data.ownedItems).toHaveLength(3);
  });

  it('drops a subscription that was written into the file', () => {
    const text = TEXT.replace(
      '"settings":{',
      '"subscription":{"isActive":true},"settings":{"isInvestor":true,',
    );

    expect(parseBackup(encodeLines(text))).toEqual(parseBackup(encodeLines(TEXT)));
  });

  it.each([
    ['an empty file', 'notBackup', ''],
    ['a CSV export', 'notBackup', 'Set Number,Quantity\n75192-1,1'],
    ['a later version', 'newerVersion', '{"format":"studbook-backup","version":3}'],
    ['a truncated file', 'damaged', TEXT.slice(0, -40)],
    ['a quantity of 0', 'damaged', TEXT.replace('"quantity":2', '"quantity":0')],
    ['a date that does not exist', 'damaged', TEXT.replace('2020-11-27', '2020-11-31')],
    ['an unknown currency', 'damaged', TEXT.replace('"EUR"', '"XYZ"')],
    ['two records with one id', 'damaged', TEXT.replace('5c02', '5c01')],
    ['a wish item without its list', 'damaged', TEXT.replace('5c04', '5c99')],
  ])('refuses %s as %s', (_, code, text) => {
    expect(() => parseBackup(encodeLines(text))).toThrow(code);
  });
});
