import type { paths } from '@/api/schema';
import type { ApiSchemas } from '@/api/types';
import { addCalendarDays } from '@/domain/calendar/dates';

import { BAG_CODES, CATALOG_DATE, CATALOG_PAGE, MINIFIGS, SETS } from './catalog';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A handler returns the body of a 200 response, undefined for 204, or null for 404. */
type HandlerResult<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body | null
  : undefined;

/** Requires one handler for each operation in the server's OpenAPI file. */
type Routes = {
  [Path in keyof paths]: {
    [Method in HttpMethod as paths[Path][Method] extends object ? Method : never]: (
      pathParameter: string,
    ) => HandlerResult<paths[Path][Method]>;
  };
};

const WEEKLY_GAIN = {
  percent: 1.6,
  startDate: addCalendarDays(CATALOG_DATE, -7),
  endDate: CATALOG_DATE,
};

const DISCOVER_LISTS = new Map<string, ApiSchemas['DiscoverList']>([
  ['new', { setNumbers: ['72046'], gains: {} }],
  ['retiring', { setNumbers: ['75192'], gains: {} }],
  ['upcoming', { setNumbers: [], gains: {} }],
  ['gainers', { setNumbers: ['10255'], gains: { '10255': WEEKLY_GAIN } }],
]);

function findBarcodeMatch(code: string): ApiSchemas['BarcodeMatch'] | null {
  const set = SETS.find(({ barcodes }) => barcodes.includes(code.padStart(13, '0')));
  return set ? { ...set, valuation: set, otherSetNumbers: [] } : null;
}

function findBagMatch(code: string): ApiSchemas['BagMatch'] | null {
  const bagCode = BAG_CODES.find((candidate) => candidate.code === code);
  if (!bagCode) return null;
  const minifig = MINIFIGS.find(({ figId }) => figId === bagCode.figId) ?? null;
  return { ...bagCode, minifig, minifigPrice: minifig };
}

export const ROUTES: Routes = {
  '/health': { get: () => ({ status: 'ok' }) },
  '/catalog': { get: () => CATALOG_PAGE },
  '/catalog/barcode/{code}': { get: findBarcodeMatch },
  '/catalog/bag/{code}': { get: findBagMatch },
  '/discover/{list_name}': { get: (listName) => DISCOVER_LISTS.get(listName) ?? null },
  '/set-of-day': { get: () => ({ date: CATALOG_DATE, setNumber: '10255', gain: WEEKLY_GAIN }) },
  '/leaderboard': { post: () => ({ rank: 42, of: 250, tiedCount: 0 }) },
  '/leaderboard/bands': { get: () => ({ bandCounts: [30, 55, 50, 70, 25, 12, 6, 2] }) },
  '/leaderboard/{anon_id}': { delete: () => undefined },
  '/push-tokens': { post: () => undefined },
  '/push-tokens/removal': { post: () => undefined },
  '/subscriptions/verify': { post: () => ({ status: 'active', expiresAt: null }) },
};
