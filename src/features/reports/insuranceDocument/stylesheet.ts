import { type Markup, markup } from './markup';
import type { DocumentInput } from './types';

/** In points. Pagination adds these up, so every block has a fixed height. */
export const HEIGHTS = {
  pageHeader: 24,
  cover: 240,
  tableHeader: 54,
  locationRow: 20,
  itemRow: 25,
  photoRow: 34,
  total: 44,
};

export function renderStylesheet({ paper, fontUris }: DocumentInput): Markup {
  return markup`<style>
    @font-face { font-family: Report; font-weight: 400; src: url(${fontUris.regular}); }
    @font-face { font-family: Report; font-weight: 700; src: url(${fontUris.bold}); }
    @page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body { font: 8pt/10pt Report, sans-serif; color: #10162B; -webkit-text-size-adjust: none; }
    body { font-variant-numeric: tabular-nums; text-rendering: geometricPrecision; word-spacing: 0.08em; }
    small { display: block; font-size: 7pt; font-weight: 400; color: #5A6279; }
    h1 { font-size: 24pt; line-height: 42pt; letter-spacing: -0.4pt; }
    h2 { font-size: 12pt; line-height: 16pt; }
    h3 { font-size: 8pt; margin: 12pt 0 3pt; }
    .page + .page { page-break-before: always; }
    .pageHeader { display: flex; gap: 8pt; height: ${HEIGHTS.pageHeader}pt; color: #5A6279; }
    .brand { color: #2450E0; }
    .muted { color: #5A6279; white-space: nowrap; }
    .trailing { margin-left: auto; white-space: nowrap; }
    .oneLine { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .twoLines { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }

    .cover { height: ${HEIGHTS.cover}pt; }
    .cover p { font-size: 7.5pt; line-height: 11pt; color: #5A6279; }
    .valueCard { margin-top: 6pt; padding: 16pt 20pt; border-radius: 12pt; color: #FFFFFF; background: #1D3AA8; }
    .valueCard small { font-size: 8pt; color: #C5D1FA; }
    .headline { font-size: 28pt; line-height: 36pt; font-variant-numeric: normal; }
    .facts { display: flex; margin-top: 8pt; padding-top: 9pt; border-top: 0.5pt solid #5A70C4; }
    .facts b { flex: 1; font-size: 10.5pt; line-height: 13pt; font-variant-numeric: normal; }

    .tableHeader { display: flex; flex-direction: column; justify-content: flex-end; height: ${HEIGHTS.tableHeader}pt; }
    .tableTitle { display: flex; align-items: baseline; gap: 6pt; margin-bottom: 4pt; }
    .row { display: flex; align-items: center; gap: 7pt; overflow: hidden; border-bottom: 0.5pt solid #E4E7EF; }
    .row > * { flex: none; overflow-wrap: anywhere; }
    .row > .name { flex: 1; min-width: 0; }
    .headings { height: 17pt; font-size: 7pt; color: #5A6279; border-bottom: 0.75pt solid #10162B; }
    .photo { width: 30pt; }
    .photo img { display: block; width: 30pt; height: 30pt; object-fit: contain; }
    .number { width: 48pt; }
    .condition { width: 46pt; }
    .quantity { width: 24pt; text-align: right; }
    .paid { width: 60pt; text-align: right; }
    .source { width: 84pt; padding-left: 10pt; }
    .value { width: 68pt; text-align: right; }
    .share { width: 150pt; }
    .bar { height: 5pt; border-radius: 3pt; background: #2450E0; }

    .total { height: ${HEIGHTS.total}pt; padding-top: 12pt; }
    .total .tableTitle { margin: 0; padding: 8pt 12pt; border-radius: 8pt; background: #E7EDFF; }
  </style>`;
}
