import type { Cents, Currency } from '@/domain/money/money';
import type {
  ReportedSale,
  SalesMonth,
  SalesReport,
  SalesTotals,
} from '@/domain/reports/salesReport';
import { i18n } from '@/i18n';

import { ITEM_COLUMNS, PURCHASE_DATE_COLUMN, SALE_DATE_COLUMN } from './collectionSheet';
import {
  buildWorksheet,
  type Column,
  createAmountCell,
  createCountCell,
  createDateCell,
  createTextCell,
  type Worksheet,
} from './workbook';
import { formatTaxPeriod, listSalesNotes } from '../reportLabels';

const AMOUNT_NAMES = ['proceeds', 'cost', 'fees', 'excluded', 'profit'] as const;
const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin', height: 20 } as const;

type Amounts = Record<`${(typeof AMOUNT_NAMES)[number]}Cents`, Cents | null>;

const SALE_COLUMNS = [SALE_DATE_COLUMN, ...ITEM_COLUMNS, PURCHASE_DATE_COLUMN];
const MONTH_COLUMNS: Column<SalesMonth>[] = [
  { name: 'month', getCell: ({ monthStart }) => createDateCell(monthStart, 'mmm yyyy') },
  { name: 'saleCount', getCell: ({ sales }) => createCountCell(sales.length) },
];

function listAmountColumns({ excludedCount }: SalesTotals): Column<Amounts>[] {
  return AMOUNT_NAMES.filter((name) => name !== 'excluded' || excludedCount > 0).map((name) => ({
    name,
    width: 17,
    getCell: (amounts) => createAmountCell(amounts[`${name}Cents`]),
  }));
}

function toSaleRow(sale: ReportedSale): ReportedSale & Amounts {
  return { ...sale, excludedCents: sale.costCents === null ? sale.valueCents : null };
}

/** The year by sale and by month, oldest first. Both sheets end with the year's totals. */
export function buildSalesSheets(report: SalesReport, currency: Currency): Worksheet[] {
  const amountColumns = listAmountColumns(report.totals);
  const notes = [formatTaxPeriod(report.taxYear), ...listSalesNotes(report.totals, currency)];
  const noteRows = notes.map((note) => [createTextCell(note)]);

  function buildTotalledSheet<Row extends Amounts>(
    name: 'sales' | 'months',
    rows: Row[],
    labelColumns: Column<Row>[],
  ): Worksheet {
    const sheet = buildWorksheet(name, [...labelColumns, ...amountColumns], rows, currency);
    const totalRow = [
      createTextCell(i18n.t('reports.total')),
      ...labelColumns.slice(1).map(() => null),
      ...amountColumns.map(({ getCell }) => getCell(report.totals)),
    ].map((cell) => ({ ...cell, ...TOTAL_STYLE }));
    return { ...sheet, data: [...sheet.data, totalRow, ...noteRows] };
  }

  const saleRows = report.sales.map(toSaleRow).reverse();
  const monthRows = report.months.map((month) => ({ ...month, ...month.totals }));
  return [
    buildTotalledSheet('sales', saleRows, SALE_COLUMNS),
    buildTotalledSheet('months', monthRows, MONTH_COLUMNS),
  ];
}
