import { listTerms } from './headingTerms';
import type { LayoutMatch } from './siteLayout';
import { parseFileAmount } from '../readers/amounts';
import { parseCount } from '../readers/copies';
import { SPREADSHEET_LAYOUT } from '../readers/layouts';
import {
  type AmountBasis,
  type BasisField,
  getBodyRows,
  getHeadings,
  type SheetMapping,
} from '../readers/sheetMapping';

const SAMPLE_ROW_COUNT = 500;

/** Whether each amount column is per copy or for the row's whole quantity. */
export function guessAmountBases(match: LayoutMatch): SheetMapping['amountBases'] {
  const pricePaidBasis =
    getStatedBasis(match, 'pricePaid') ?? (isPricePaidComputedTotal(match) ? 'total' : undefined);
  return {
    pricePaid: pricePaidBasis ?? 'perCopy',
    ownValue: getStatedBasis(match, 'ownValue') ?? 'perCopy',
    // Beside "Paid each" or "Total paid", a plain "Sale price" is a total. Beside "Paid" it is not.
    salePrice: getStatedBasis(match, 'salePrice') ?? (pricePaidBasis ? 'total' : 'perCopy'),
  };
}

function getStatedBasis(match: LayoutMatch, field: BasisField): AmountBasis | undefined {
  const heading = getHeadings(match)[match.columnIndexes[field] ?? -1];
  return listTerms(heading ?? '').find((term) => term === 'perCopy' || term === 'total');
}

/** True if, in every row with several copies, the price paid is the quantity times another price. */
function isPricePaidComputedTotal(match: LayoutMatch): boolean {
  if (match.layout !== SPREADSHEET_LAYOUT) return false;
  const { quantity: quantityIndex = -1, pricePaid: pricePaidIndex = -1 } = match.columnIndexes;
  const rows = getBodyRows(match)
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => ({ cells, quantity: parseCount(cells[quantityIndex]) ?? 0 }))
    .filter(({ cells, quantity }) => quantity > 1 && parseCents(cells[pricePaidIndex]) > 0);
  if (rows.length === 0) return false;

  return getHeadings(match).some(
    (heading, index) =>
      listTerms(heading).some((term) => term === 'price' || term === 'perCopy') &&
      rows.every(
        ({ cells, quantity }) =>
          parseCents(cells[index]) * quantity === parseCents(cells[pricePaidIndex]),
      ),
  );
}

function parseCents(cellText = ''): number {
  return parseFileAmount(cellText, '.')?.cents ?? 0;
}
