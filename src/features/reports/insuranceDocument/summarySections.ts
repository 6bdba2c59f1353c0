import { i18n } from '@/i18n';
import { formatCount, formatDate } from '@/i18n/format';

import { type Markup, markup } from './markup';
import { HEIGHTS } from './stylesheet';
import { buildTableSection } from './tableSection';
import type { DocumentInput, DocumentSection } from './types';
import { formatLocation, formatOmission, formatTotalValue } from '../reportLabels';

function buildBlockSection(height: number, content: Markup): DocumentSection {
  return { headerHeight: height, rowHeight: 0, rows: [], renderHeader: () => content };
}

function renderFact(label: string, value: string): Markup {
  return markup`<b><small>${label}</small>${value}</b>`;
}

function formatNotes({ report, currency, photoUrisByUrl }: DocumentInput): string {
  const { unpricedCount } = report.totals;
  const notes = [
    i18n.t('reports.document.notes.method', { currency }),
    formatOmission(report, currency),
    unpricedCount > 0 && i18n.t('reports.document.notes.unpriced', { count: unpricedCount }),
    photoUrisByUrl.size > 0 && i18n.t('reports.document.notes.photos'),
  ];
  return notes.filter(Boolean).join(' ');
}

export function buildCoverSection(input: DocumentInput): DocumentSection {
  const { totals, valuationDate } = input.report;
  const facts = [
    renderFact(i18n.t('reports.insurance.items'), formatCount(totals.copyCount)),
    renderFact(i18n.t('reports.insurance.reportDate'), formatDate(input.date, 'long')),
    valuationDate &&
      renderFact(i18n.t('reports.insurance.valuationDate'), formatDate(valuationDate, 'long')),
  ];
  return buildBlockSection(
    HEIGHTS.cover,
    markup`<div class="cover">
      <h1>${i18n.t('reports.insurance.title')}</h1>
      <div class="valueCard">
        <small>${i18n.t('reports.insurance.totalValue')}</small>
        <b class="headline">${formatTotalValue(totals, input.currency)}</b>
        <div class="facts">${facts}</div>
      </div>
      <h3>${i18n.t('reports.document.notes.title')}</h3>
      <p>${formatNotes(input)} <b>${input.hasSimulatedPrices && i18n.t('sync.simulated')}</b></p>
    </div>`,
  );
}

export function buildLocationSummary({ report, currency }: DocumentInput): DocumentSection {
  const highestCents = Math.max(1, ...report.locations.map(({ totals }) => totals.valueCents));
  return buildTableSection({
    title: i18n.t('reports.document.byLocation'),
    rows: report.locations,
    rowHeight: HEIGHTS.locationRow,
    columns: [
      {
        className: 'name oneLine',
        heading: i18n.t('reports.document.columns.location'),
        renderCell: ({ location }) => markup`<b>${formatLocation(location)}</b>`,
      },
      {
        className: 'share',
        renderCell: ({ totals }) =>
          markup`<div class="bar" style="width: ${(totals.valueCents / highestCents) * 100}%"></div>`,
      },
      {
        className: 'quantity',
        heading: i18n.t('reports.insurance.items'),
        renderCell: ({ totals }) => formatCount(totals.copyCount),
      },
      {
        className: 'value',
        heading: i18n.t('reports.document.columns.value'),
        renderCell: ({ totals }) => markup`<b>${formatTotalValue(totals, currency)}</b>`,
      },
    ],
  });
}

export function buildTotalSection({
  report: { totals },
  currency,
}: DocumentInput): DocumentSection {
  const itemCount = i18n.t('reports.insurance.itemCount', { count: totals.copyCount });
  return buildBlockSection(
    HEIGHTS.total,
    markup`<div class="total">
      <div class="tableTitle">
        <h2>${i18n.t('reports.insurance.totalValue')}</h2>
        <span class="muted">${itemCount}</span>
        <h2 class="trailing">${formatTotalValue(totals, currency)}</h2>
      </div>
    </div>`,
  );
}
