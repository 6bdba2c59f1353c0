import { notificationAsync } from 'expo-haptics';

import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildSetListing } from '@test/factories';
import { failInserts } from '@test/failInserts';
import {
  ASSEMBLY_SQUARE,
  ASSEMBLY_SQUARE_BARCODE,
  BAG_TEXT,
  buildBagCode,
  FALCON,
  FALCON_BARCODE,
  buildSeriesListing,
  listShelfNumbers,
  resetScannerStore,
  SERIES_BARCODE,
  SERIES_PACK,
} from '@test/scannerFixtures';

import {
  dismissResult,
  resetScan,
  selectMode,
  toggleShelf,
  useScannerStore,
} from '../scannerStore';
import { scanCode } from './scanCode';

jest.mock('expo-haptics');

const { getState } = useScannerStore;
const FALCON_ROUTE = `GET /catalog/barcode/${FALCON_BARCODE}`;
const FALCON_RESPONSE = {
  status: 200,
  body: { ...FALCON, valuation: FALCON, otherSetNumbers: [] },
};

beforeEach(() => {
  resetScannerStore();
  jest.clearAllMocks();
});

describe('a cached barcode', () => {
  test.each(['673419267656', '0673419267656', '5702015869935'])(
    '%s matches offline',
    async (text) => {
      const { runtime, server } = await createTestApp({ sets: [ASSEMBLY_SQUARE, FALCON] });
      server.isReachable = false;

      await scanCode(runtime, text);

      expect(getState().result).toMatchObject({ type: 'set', set: { refId: '75192' } });
    },
  );

  test('gives one haptic for consecutive frames with two codes in view', async () => {
    const { runtime } = await createTestApp({ sets: [ASSEMBLY_SQUARE, FALCON] });
    const frames = [FALCON_BARCODE, ASSEMBLY_SQUARE_BARCODE, FALCON_BARCODE];

    await Promise.all(frames.map((text) => scanCode(runtime, text)));

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('does not reopen its sheet while it stays in view', async () => {
    const { runtime } = await createTestApp({ sets: [FALCON] });
    await scanCode(runtime, FALCON_BARCODE);
    jest.advanceTimersByTime(60_000);
    dismissResult();

    for (let second = 0; second < 10; second += 1) {
      jest.advanceTimersByTime(1000);
      await scanCode(runtime, FALCON_BARCODE);
    }

    expect(getState().result).toBeNull();
  });

  test('is read again after it has been out of view', async () => {
    const { runtime } = await createTestApp({ sets: [FALCON] });
    await scanCode(runtime, FALCON_BARCODE);
    dismissResult();
    jest.advanceTimersByTime(3000);

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({ type: 'set' });
  });

  test('offers a choice if two sets share it', async () => {
    const { runtime } = await createTestApp({
      sets: [FALCON, { ...FALCON, setNumber: '75192-2' }],
    });

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({
      type: 'choice',
      sets: [{ refId: '75192' }, { refId: '75192-2' }],
    });
  });

  test('leaves a withdrawn set out of the choice', async () => {
    const withdrawnSet = { ...FALCON, setNumber: '75192-2', isWithdrawn: true };
    const { runtime } = await createTestApp({ sets: [FALCON, withdrawnSet] });

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({ type: 'set', set: { refId: '75192' } });
  });
});

describe('a barcode of a blind-packed series', () => {
  const barcodes = [SERIES_BARCODE];

  test.each([
    ['its random pack', [SERIES_PACK]],
    ['one figure', [buildSeriesListing({ barcodes })]],
    ['the complete series', [buildSeriesListing({ collectibleKind: 'completeSeries', barcodes })]],
    ['several entries', [buildSeriesListing({ barcodes }), SERIES_PACK]],
  ])('names the series if it is on %s', async (_entry, sets) => {
    const { runtime } = await createTestApp({ sets });

    await scanCode(runtime, SERIES_BARCODE);

    expect(getState().result).toMatchObject({ type: 'series', name: 'Series 25' });
  });
});

describe('a barcode that the cache lacks', () => {
  test('matches offline once the server has supplied it', async () => {
    const { runtime, server } = await createTestApp();
    server.setResponse(FALCON_ROUTE, FALCON_RESPONSE);
    await scanCode(runtime, FALCON_BARCODE);
    resetScan();
    server.isReachable = false;

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({
      set: { refId: '75192', prices: { new: { usdCents: 25_000 } } },
    });
  });

  test('is unknown if the server answers 404', async () => {
    const { runtime } = await createTestApp();

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({ type: 'notFound', cause: 'unknownBarcode' });
  });

  test('has the cause serverUnreachable if the request fails', async () => {
    const { runtime, server } = await createTestApp();
    server.isReachable = false;

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toMatchObject({ type: 'notFound', cause: 'serverUnreachable' });
  });

  test("is a storage failure if the server's match cannot be cached", async () => {
    const app = await createTestApp();
    app.server.setResponse(FALCON_ROUTE, FALCON_RESPONSE);
    await failInserts(app, 'catalog_items');

    await scanCode(app.runtime, FALCON_BARCODE);

    expect(getState().result).toEqual({ type: 'failure', cause: 'storage' });
  });

  test('has the cause invalidBarcode offline if its check digit is wrong', async () => {
    const { runtime, server } = await createTestApp();
    server.isReachable = false;

    await scanCode(runtime, '5702015869985');

    expect(getState().result).toMatchObject({ type: 'notFound', cause: 'invalidBarcode' });
  });

  test('opens no sheet if the user cancels before the server answers', async () => {
    const { runtime, server } = await createTestApp();
    server.addHandler(() => {
      dismissResult();
      return FALCON_RESPONSE;
    });

    await scanCode(runtime, FALCON_BARCODE);

    expect(getState().result).toBeNull();
  });
});

describe('in Blind bag mode', () => {
  beforeEach(() => selectMode('bag'));

  test('a bag that holds a vehicle matches its set', async () => {
    const { runtime } = await createTestApp({
      sets: [buildSetListing({ setNumber: '71049-3' })],
      bagCodes: [buildBagCode({ setNumber: '71049-3', figId: null })],
    });

    await scanCode(runtime, BAG_TEXT);

    expect(getState().result).toMatchObject({
      type: 'bag',
      item: { kind: 'set', refId: '71049-3' },
    });
  });

  test('a bag with two figures matches its set', async () => {
    const { runtime } = await createTestApp({
      sets: [
        buildSeriesListing({ minifigIds: ['fig-014655', 'fig-000002'], minifigQuantities: [1, 1] }),
      ],
      minifigs: [buildMinifigListing(), buildMinifigListing({ figId: 'fig-000002' })],
      bagCodes: [buildBagCode()],
    });

    await scanCode(runtime, BAG_TEXT);

    expect(getState().result).toMatchObject({ item: { kind: 'set', refId: '71045' } });
  });

  test('a second box with the same figure is read at once', async () => {
    const { runtime } = await createTestApp({ bagCodes: [buildBagCode()] });
    await scanCode(runtime, '6472866 249S3 13960369 025303');
    dismissResult();

    await scanCode(runtime, '6472866 249S3 13960777 025999');

    expect(getState().result).toMatchObject({ type: 'bag' });
  });

  test('the barcode of a series without square codes opens the series', async () => {
    const { runtime } = await createTestApp({ sets: [SERIES_PACK] });

    await scanCode(runtime, SERIES_BARCODE);

    expect(getState().result).toMatchObject({ type: 'series', hasBagCodes: false });
  });

  test('a code that the cache lacks is fetched by its first seven digits', async () => {
    const { runtime, server } = await createTestApp();
    const minifig = buildMinifigListing();
    const body = { ...buildBagCode(), minifig, minifigPrice: minifig };
    server.setResponse('GET /catalog/bag/6472866', { status: 200, body });

    await scanCode(runtime, BAG_TEXT);

    expect(getState().result).toMatchObject({ type: 'bag', item: { refId: 'fig-014655' } });
  });

  test('an ordinary barcode shows the hint without a sheet', async () => {
    const { runtime } = await createTestApp();

    await scanCode(runtime, '5702017595573');

    expect(getState()).toMatchObject({ bagHint: 'visible', result: null });
  });

  test('the text of another Data Matrix is not sent to the server', async () => {
    const { runtime, server } = await createTestApp();
    server.requests = [];

    await scanCode(runtime, 'PARCEL 00340434');

    expect(server.requests).toEqual([]);
  });
});

describe('in a shelf scan', () => {
  beforeEach(toggleShelf);

  test('each set is collected once, whichever of its barcodes is read', async () => {
    const { runtime } = await createTestApp({ sets: [ASSEMBLY_SQUARE, FALCON] });
    const frames = [FALCON_BARCODE, ASSEMBLY_SQUARE_BARCODE, '673419267656', FALCON_BARCODE];

    await Promise.all(frames.map((text) => scanCode(runtime, text)));

    expect(await listShelfNumbers(runtime)).toEqual(['10255', '75192']);
    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  test('an online lookup is pending until the server answers', async () => {
    const { runtime, server } = await createTestApp();
    const pendingCounts = [];
    server.addHandler(() => {
      pendingCounts.push(getState().pendingLookupCount);
      return FALCON_RESPONSE;
    });

    await scanCode(runtime, FALCON_BARCODE);

    expect([...pendingCounts, getState().pendingLookupCount]).toEqual([1, 0]);
  });

  test('an unknown barcode does not stop the scan', async () => {
    const { runtime } = await createTestApp({ sets: [FALCON] });

    await scanCode(runtime, ASSEMBLY_SQUARE_BARCODE);
    await scanCode(runtime, FALCON_BARCODE);

    expect(await listShelfNumbers(runtime)).toEqual(['75192']);
  });
});
