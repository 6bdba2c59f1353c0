import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('cancelling the picker gives no file', async () => {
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
  await deviceFiles.shareTextFile({ ...file, text: '[1, 2, 3]' });

  await deviceFiles.shareTextFile({ ...file, text: '[]' });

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
