import Papa from 'papaparse';

import { getDisplayNumber } from '@/domain/catalog/catalog';
import type { Cents, Currency } from '@/domain/money/money';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { i18n } from '@/i18n';
import type { backup } from '@/i18n/en/backup';

type ColumnName = keyof typeof backup.csv.headings;
type Cell = string | number | null | undefined;

/** Without it, Excel reads a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that spans lines or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** A number, so that a loss is not escaped as a formula. */
function toAmount(cents: Cents | null | undefined): number | null {
  return cents === null || cents === undefined ? null : cents / 100;
}

const COLUMNS: Record<ColumnName, (holding: ValuedHolding) => Cell> = {
  kind: ({ ownedItem }) => i18n.t(`backup.csv.kinds.${ownedItem.kind}`),
  number: ({ ownedItem, catalogItem }) =>
    (catalogItem && getDisplayNumber(catalogItem)) ?? ownedItem.refId,
  name: ({ catalogItem }) => catalogItem?.name,
  theme: ({ catalogItem }) =>
    catalogItem?.kind === 'set' ? catalogItem.theme : catalogItem?.series,
  quantity: ({ ownedItem }) => ownedItem.quantity,
  condition: ({ ownedItem }) => i18n.t(`terms.condition.${ownedItem.condition}`),
  purchasePrice: ({ ownedItem }) => toAmount(ownedItem.purchasePrice?.cents),
  purchaseCurrency: ({ ownedItem }) => ownedItem.purchasePrice?.currency,
  purchaseDate: ({ ownedItem }) => ownedItem.purchaseDate,
  salePrice: ({ ownedItem }) => toAmount(ownedItem.sale?.priceCents),
  saleFees: ({ ownedItem }) => toAmount(ownedItem.sale?.feesCents),
  saleCurrency: ({ ownedItem }) => ownedItem.sale?.currency,
  saleDate: ({ ownedItem }) => ownedItem.sale?.date,
  value: ({ ownedItem, valueCents }) => (ownedItem.sale ? null : toAmount(valueCents)),
  valueBasis: ({ ownedItem, unitPrice }) => {
    if (ownedItem.sale || !unitPrice) return null;
    return unitPrice.isEstimated ? i18n.t('terms.estimated') : unitPrice.date;
  },
  profit: ({ profitCents }) => toAmount(profitCents),
  notes: ({ ownedItem }) => ownedItem.notes,
};

/** One row per record. `currency` is the one that `holdings` were valued in. */
export function buildCollectionCsv(holdings: ValuedHolding[], currency: Currency): string {
  // `Object.keys` is typed as `string[]`, but `COLUMNS` has exactly these keys.
  const columnNames = Object.keys(COLUMNS) as ColumnName[];
  const headings = columnNames.map((name) => i18n.t(`backup.csv.headings.${name}`, { currency }));
  const rows = holdings.map((holding) => columnNames.map((name) => COLUMNS[name](holding)));
  return BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
