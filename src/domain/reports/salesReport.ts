import {
  getMonthStart,
  getTaxYear,
  listTaxMonths,
  type TaxYear,
  type TaxYearStart,
} from './taxYear';
import type { CalendarDate } from '../calendar/dates';
import { sortByValue } from '../catalog/sortByValue';
import type { Sale } from '../collection/ownedItem';
import { groupByKey } from '../groupByKey';
import { convertMoney, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';
import { getProfitExclusions, hasApproximateRate } from '../portfolio/caveats';
import { countCopies, sumHoldings, type ValuedHolding } from '../portfolio/portfolio';

/** A sold record. Every amount is null while the sale's exchange rate is missing. */
export interface ReportedSale extends ValuedHolding {
  sale: Sale;
  /** Before fees. */
  proceedsCents: Cents | null;
  feesCents: Cents | null;
  isApproximate?: boolean;
}

/** Proceeds − cost − fees − `excludedCents` = profit. */
export interface SalesTotals {
  proceedsCents: Cents;
  /** Null, like `profitCents`, if no sale has a known cost. */
  costCents: Cents | null;
  feesCents: Cents;
  /** The proceeds less fees of the sales without a known cost. */
  excludedCents: Cents;
  profitCents: Cents | null;
  profitPercent: number | null;
  /** The number of sales in `excludedCents`. */
  excludedCount: number;
  /** The number of sales that are in no amount, for lack of an exchange rate. */
  unconvertedCount: number;
  /** The number of copies bought or sold before the first known exchange rate. */
  approximateCount: number;
}

interface SalesPeriod {
  /** Newest first. */
  sales: ReportedSale[];
  totals: SalesTotals;
}

export interface SalesMonth extends SalesPeriod {
  monthStart: CalendarDate;
}

export interface SalesReport extends SalesPeriod {
  taxYear: TaxYear;
  /** Every month of the year, oldest first. */
  months: SalesMonth[];
}

function toReportedSale(holding: ValuedHolding, sale: Sale, exchange: Exchange): ReportedSale {
  const price = { cents: sale.priceCents, currency: sale.currency };
  const proceedsCents = convertMoney(price, exchange, sale.date);
  if (proceedsCents === null || holding.valueCents === null) {
    return { ...holding, sale, proceedsCents: null, feesCents: null, costCents: null };
  }
  // Converted separately, the fees could differ by a cent from those in `valueCents`.
  return {
    ...holding,
    sale,
    proceedsCents,
    feesCents: proceedsCents - holding.valueCents,
    isApproximate: hasApproximateRate(holding, exchange),
  };
}

function sumSales(sales: ReportedSale[]): SalesTotals {
  const convertedSales = sales.filter(({ proceedsCents }) => proceedsCents !== null);
  const excludedCount = convertedSales.filter(({ costCents }) => costCents === null).length;
  const isProfitKnown = excludedCount < convertedSales.length;
  const proceedsCents = sales.reduce((sum, sale) => sum + (sale.proceedsCents ?? 0), 0);
  const { valueCents, costCents, profitCents, profitPercent } = sumHoldings(sales);
  return {
    proceedsCents,
    costCents: isProfitKnown ? costCents : null,
    feesCents: proceedsCents - valueCents,
    excludedCents: getProfitExclusions(sales).valueWithoutCostCents,
    profitCents: isProfitKnown ? profitCents : null,
    profitPercent,
    excludedCount,
    unconvertedCount: sales.length - convertedSales.length,
    approximateCount: countCopies(sales.filter(({ isApproximate }) => isApproximate)),
  };
}

function buildSalesReport(sales: ReportedSale[], taxYear: TaxYear): SalesReport {
  const salesByMonth = groupByKey(sales, ({ sale }) => getMonthStart(sale.date));
  const months = listTaxMonths(taxYear).map((monthStart) => {
    const monthSales = salesByMonth.get(monthStart) ?? [];
    return { monthStart, sales: monthSales, totals: sumSales(monthSales) };
  });
  return { taxYear, sales, totals: sumSales(sales), months };
}

/** A report for each tax year with a sale, newest first. `holdings` are valued in `exchange`. */
export function listSalesReports(
  holdings: ValuedHolding[],
  exchange: Exchange,
  start: TaxYearStart,
): SalesReport[] {
  const sales = holdings.flatMap((holding) => {
    const { sale } = holding.ownedItem;
    return sale ? toReportedSale(holding, sale, exchange) : [];
  });
  const sortedSales = sortByValue(sales, ({ sale }) => sale.date, 'descending');
  const salesByYear = groupByKey(sortedSales, ({ sale }) => getTaxYear(sale.date, start).firstDate);
  return [...salesByYear].map(([firstDate, yearSales]) =>
    buildSalesReport(yearSales, getTaxYear(firstDate, start)),
  );
}
