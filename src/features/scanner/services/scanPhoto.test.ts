import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import {
  ASSEMBLY_SQUARE,
  FALCON,
  listShelfNumbers,
  resetScannerStore,
} from '@test/scannerFixtures';

import { cancelPhotoScan, selectMode, toggleShelf, useScannerStore } from '../scannerStore';
import { scanPhoto } from './scanPhoto';

const SETS = [
  ASSEMBLY_SQUARE,
  FALCON,
  { ...FALCON, setNumber: '75257', pieces: 1351, year: 2019 },
  { ...FALCON, setNumber: '75193', name: 'Millennium Falcon Microfighter', pieces: 92 },
  buildSetListing({ setNumber: '7541', name: 'Speeder', theme: 'Star Wars', pieces: 40 }),
  buildSetListing({ setNumber: '2017', name: 'Choo Choo Train', theme: 'Primo', pieces: 7 }),
  buildSetListing({ setNumber: '685', name: 'Truck with Trailer', theme: 'Town', pieces: 50 }),
  buildSetListing({
    setNumber: '685-2',
    name: 'Blue Truck with Trailer',
    theme: 'Town',
    pieces: 50,
  }),
];

const PHOTO_URI = 'file:///photo.jpg';

async function takePhoto() {
  return PHOTO_URI;
}

async function scanLines(lines: string[]) {
  const { runtime, services } = await createTestApp({ sets: SETS });
  services.textRecognizer.recognizeText.mockResolvedValue(lines);
  await scanPhoto(runtime, takePhoto);
  return { ...useScannerStore.getState(), shelfSetNumbers: await listShelfNumbers(runtime) };
}

beforeEach(resetScannerStore);

test.each([
  ['a piece count and a year that are set numbers too', ['7541 pcs', '©2017', '16+', '75192']],
  ['a piece count apart from its label', ['7541', 'STAR WARS', '75192', 'pcs/pzs']],
  ['letters read in place of digits', ['75I92', 'MILLENN1UM FALC0N']],
  ['a name and a piece count but no number', ['Millennium Falcon', '7541 pcs']],
  ['only the number', ['75192']],
])('a box is identified from %s', async (_description, lines) => {
  const { result } = await scanLines(lines);

  expect(result).toMatchObject({ type: 'set', set: { refId: '75192' } });
});

test('a name that several sets share offers a choice, newest first', async () => {
  const { result } = await scanLines(['Millennium Falcon']);

  expect(result).toMatchObject({ type: 'choice', sets: [{ refId: '75257' }, { refId: '75192' }] });
});

test('a number that the piece count contradicts offers a choice', async () => {
  const { result } = await scanLines(['75193', 'Millennium Falcon', '7541 pcs']);

  expect(result).toMatchObject({
    type: 'choice',
    sets: [{ refId: '75193' }, { refId: '75192' }, { refId: '75257' }],
  });
});

test('of two variants, the one whose name explains more of the text comes first', async () => {
  const { result } = await scanLines(['685', 'Blue Truck with Trailer']);

  expect(result).toMatchObject({ type: 'choice', sets: [{ refId: '685-2' }, { refId: '685' }] });
});

test.each([[[]], [['STAR WARS', '©2017']], [["100% cotton'); --"]]])(
  'the lines %j match no set',
  async (lines) => {
    const { result } = await scanLines(lines);

    expect(result).toEqual({ type: 'notFound', cause: 'unknownBox' });
  },
);

test('a shelf photo collects only the sets whose set number is printed', async () => {
  toggleShelf();

  const { shelfSetNumbers } = await scanLines([
    'STAR WARS',
    '75192',
    'Millennium Falcon',
    '7541',
    '10255',
    '$685',
  ]);

  expect(shelfSetNumbers).toEqual(['75192', '10255']);
});

test('a failed recognition ends the pending scan with a failure result', async () => {
  const { runtime, services } = await createTestApp();
  services.textRecognizer.recognizeText.mockRejectedValue(new Error('The model is unavailable.'));

  await scanPhoto(runtime, takePhoto);

  expect(useScannerStore.getState()).toMatchObject({
    result: { type: 'failure', cause: 'photo' },
    pendingPhotoId: null,
  });
});

test.each([
  ['succeeds', async () => ['75192']],
  ['fails', () => Promise.reject(new Error('The model is unavailable.'))],
])('the photo is deleted when recognition %s', async (_outcome, recognizeText) => {
  const { runtime, services } = await createTestApp();
  services.textRecognizer.recognizeText.mockImplementation(recognizeText);

  await scanPhoto(runtime, takePhoto);

  expect(services.files.deletedUris).toEqual([PHOTO_URI]);
});

test('a change of mode discards the result of the pending photo', async () => {
  const { runtime } = await createTestApp();

  const scan = scanPhoto(runtime, takePhoto);
  selectMode('bag');
  await scan;

  expect(useScannerStore.getState().result).toBeNull();
});

test('a cancelled capture that never settles does not block the next photo', async () => {
  const { runtime } = await createTestApp();
  void scanPhoto(runtime, () => new Promise(() => {}));
  cancelPhotoScan();

  const { result } = await scanLines(['75192']);

  expect(result).toMatchObject({ type: 'set', set: { refId: '75192' } });
});
