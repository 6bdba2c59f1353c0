import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('cancelling the picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has its original name and the bytes of its cached copy', async () => {
  const cachedCopy = new File(Paths.cache, 'random-name.csv');
  cachedCopy.write('abc');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'sets.csv', uri: cachedCopy.uri }] });

  const file = await deviceFiles.pickFile();

  expect(file).toMatchObject({ name: 'sets.csv', byteCount: 3 });
  expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
});

test('sharing under a name used before shares only the new text', async () => {
  const file = { name: 'backup.json', mimeType: 'application/json' };
  await deviceFiles.shareFile({ ...file, content: '[1, 2, 3]' });

  await deviceFiles.shareFile({ ...file, content: '[]' });

  expect(await getSharedFile().text()).toBe('[]');
});

test('a shared image holds the decoded capture', async () => {
  captureRef.mockResolvedValue('iVBORw==');

  await deviceFiles.shareViewImage({}, 'card.png');

  expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('a deleted file no longer exists', () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('abc');

  deviceFiles.deleteFile(photo.uri);

  expect(photo.exists).toBe(false);
});

test('a printed PDF is shared under the given name', async () => {
  const printedFile = new File(Paths.cache, 'random-name.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  const paper = { width: 595, height: 842, margin: 36 };

  await deviceFiles.sharePdf({ name: 'report.pdf', html: '<p>Report</p>', paper });

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['report.pdf', '%PDF']);
});

test.each([
  ['studbook-backup-2027-01-08.json', false],
  ['DocumentPicker/random-name.csv', false],
  ['catalog.db', true],
])('after deleting the cached documents, %s exists: %s', (path, expected) => {
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  new File(Paths.cache, path).write('abc');

  deviceFiles.deleteCachedDocuments();

  expect(new File(Paths.cache, path).exists).toBe(expected);
});
