import { getDisplayNumber } from '@/domain/catalog/catalog';
import type { Currency } from '@/domain/money/money';
import type { Holding, ValuedHolding } from '@/domain/portfolio/portfolio';
import type { LocationGroup } from '@/domain/reports/insuranceReport';
import { getItemName } from '@/features/catalog/itemLabels';
import { i18n } from '@/i18n';
import { formatCount, formatDate, formatMoney } from '@/i18n/format';

import { type Markup, markup } from './markup';
import { HEIGHTS } from './stylesheet';
import { buildTableSection, type TableColumn } from './tableSection';
import type { DocumentInput, DocumentSection } from './types';
import { formatTotalValue, formatValueSource, getCatalogPrice } from '../reportLabels';

/** A market price's date, an estimate's basis or, beside an own value, the catalog's amount. */
function formatSourceDetail(holding: ValuedHolding, currency: Currency): string | null {
  const { ownedItem, unitPrice } = holding;
  const price = getCatalogPrice(holding);
  if (!price || !unitPrice) return null;
  if (ownedItem.ownValue) {
    const key = unitPrice.isEstimated ? 'estimatedAmount' : 'marketAmount';
    const amount = formatMoney(unitPrice.cents * ownedItem.quantity, currency);
    return i18n.t(`reports.document.${key}`, { amount });
  }
  if (price.basis !== 'market') return i18n.t(`reports.document.basis.${price.basis}`);
  return price.date && formatDate(price.date);
}

function renderValue({ ownedItem, valueCents }: ValuedHolding, currency: Currency): Markup {
  if (valueCents === null) return markup`<span class="muted">${i18n.t('terms.noPrice')}</span>`;
  const amount = formatMoney(valueCents / ownedItem.quantity, currency);
  const unitValue = ownedItem.quantity > 1 && i18n.t('reports.document.each', { amount });
  return markup`<b>${formatMoney(valueCents, currency)}</b><small>${unitValue}</small>`;
}

/** In the currency of the purchase, as on its receipt. */
function renderPricePaid({ ownedItem: { purchasePrice, purchaseDate } }: Holding): Markup {
  const amount = purchasePrice ? formatMoney(purchasePrice.cents, purchasePrice.currency) : '–';
  return markup`${amount}<small>${purchaseDate && formatDate(purchaseDate)}</small>`;
}

function renderName({ ownedItem, catalogItem }: Holding): Markup {
  const name = getItemName(catalogItem ?? ownedItem);
  const category = catalogItem?.kind === 'set' ? catalogItem.theme : catalogItem?.series;
  return markup`<div class="twoLines"><b>${name}</b>&ensp;<span class="muted">${category}</span></div>`;
}

function listColumns(input: DocumentInput): TableColumn<ValuedHolding>[] {
  const { currency, photoUrisByUrl, includesPricesPaid } = input;
  const headings = i18n.t('reports.document.columns', { returnObjects: true });
  const columns: (TableColumn<ValuedHolding> | false)[] = [
    photoUrisByUrl.size > 0 && {
      className: 'photo',
      renderCell: ({ catalogItem }) => {
        const photoUri = photoUrisByUrl.get(catalogItem?.imageUrl ?? '');
        return photoUri ? markup`<img src="${photoUri}" alt="">` : null;
      },
    },
    {
      className: 'number',
      heading: headings.number,
      renderCell: ({ catalogItem }) => catalogItem && getDisplayNumber(catalogItem),
    },
    { className: 'name', heading: headings.item, renderCell: renderName },
    {
      className: 'condition',
      heading: headings.condition,
      renderCell: ({ ownedItem }) => i18n.t(`terms.condition.${ownedItem.condition}`),
    },
    {
      className: 'quantity',
      heading: headings.quantity,
      renderCell: ({ ownedItem }) => formatCount(ownedItem.quantity),
    },
    includesPricesPaid && {
      className: 'paid',
      heading: headings.paid,
      renderCell: renderPricePaid,
    },
    {
      className: 'source',
      heading: headings.source,
      renderCell: (holding) =>
        markup`${formatValueSource(holding)}<small>${formatSourceDetail(holding, currency)}</small>`,
    },
    {
      className: 'value',
      heading: headings.value,
      renderCell: (holding) => renderValue(holding, currency),
    },
  ];
  return columns.filter((column) => column !== false);
}

export function buildItemSection(
  title: string,
  { holdings, totals }: Pick<LocationGroup, 'holdings' | 'totals'>,
  input: DocumentInput,
): DocumentSection {
  const itemCount = i18n.t('reports.insurance.itemCount', { count: totals.copyCount });
  const value = formatTotalValue(totals, input.currency);
  return buildTableSection({
    title,
    summary: markup`<span class="muted">${itemCount}</span>&ensp;<b>${value}</b>`,
    columns: listColumns(input),
    rows: holdings,
    rowHeight: input.photoUrisByUrl.size > 0 ? HEIGHTS.photoRow : HEIGHTS.itemRow,
  });
}
