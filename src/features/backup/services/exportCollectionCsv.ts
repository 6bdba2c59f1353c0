import { listHoldings } from '@/db/repositories/ownedItems';
import { getToday } from '@/domain/calendar/dates';
import type { Exchange } from '@/domain/money/exchange';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import type { Runtime } from '@/runtime/runtime';

import { buildCollectionCsv } from '../collectionCsv';

export async function exportCollectionCsv(
  { database, services }: Runtime,
  exchange: Exchange,
): Promise<void> {
  const { holdings } = valuePortfolio(await database.read(listHoldings), exchange);
  await services.files.shareTextFile({
    name: `studbook-collection-${getToday()}.csv`,
    mimeType: 'text/csv',
    text: buildCollectionCsv(holdings, exchange.currency),
  });
}
