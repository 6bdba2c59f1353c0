import { listHoldings } from '@/db/repositories/ownedItems';
import { getToday } from '@/domain/calendar/dates';
import type { Exchange } from '@/domain/money/exchange';
import type { Currency } from '@/domain/money/money';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import type { SalesReport } from '@/domain/reports/salesReport';
import type { Runtime } from '@/runtime/runtime';

import { buildCollectionSheet } from '../workbooks/collectionSheet';
import { buildSalesSheets } from '../workbooks/salesSheets';
import { writeWorkbook } from '../workbooks/workbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export async function exportCollection(
  { database, services }: Runtime,
  exchange: Exchange,
): Promise<void> {
  const { holdings } = valuePortfolio(await database.read(listHoldings), exchange);
  await services.files.shareFile({
    name: `studbook-collection-${getToday()}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    content: await writeWorkbook([buildCollectionSheet(holdings, exchange.currency)]),
  });
}

export async function exportSalesReport(
  { services }: Runtime,
  { report, currency }: { report: SalesReport; currency: Currency },
): Promise<void> {
  const { firstDate, lastDate } = report.taxYear;
  await services.files.shareFile({
    name: `studbook-sales-${firstDate}-to-${lastDate}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    content: await writeWorkbook(buildSalesSheets(report, currency)),
  });
}
