import { i18n } from '@/i18n';

import { type Markup, markup } from './markup';
import { HEIGHTS } from './stylesheet';
import type { DocumentSection } from './types';

export interface TableColumn<Row> {
  /** The stylesheet class that sets the column's width and alignment. */
  className: string;
  heading?: string;
  renderCell: (row: Row) => Markup | string | null;
}

interface Table<Row> {
  title: string;
  summary?: Markup;
  columns: TableColumn<Row>[];
  rows: Row[];
  rowHeight: number;
}

export function buildTableSection<Row>(table: Table<Row>): DocumentSection {
  const { title, summary, columns, rows, rowHeight } = table;
  const headings = columns.map(
    ({ className, heading }) => markup`<div class="${className}">${heading}</div>`,
  );

  function renderHeader(isContinued: boolean): Markup {
    return markup`<div class="tableHeader">
      <div class="tableTitle">
        <h2 class="oneLine">${title}</h2>
        <span class="muted">${isContinued && i18n.t('reports.document.continued')}</span>
        <span class="trailing">${summary}</span>
      </div>
      <div class="row headings">${headings}</div>
    </div>`;
  }

  function renderRow(row: Row): Markup {
    const cells = columns.map(
      ({ className, renderCell }) => markup`<div class="${className}">${renderCell(row)}</div>`,
    );
    return markup`<div class="row" style="height: ${rowHeight}pt">${cells}</div>`;
  }

  return { headerHeight: HEIGHTS.tableHeader, rowHeight, rows: rows.map(renderRow), renderHeader };
}
