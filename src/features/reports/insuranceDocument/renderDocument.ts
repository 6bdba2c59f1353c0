import { i18n } from '@/i18n';
import { formatDate, joinFacts } from '@/i18n/format';

import { buildItemSection } from './itemSection';
import { type Markup, markup } from './markup';
import { type PagePart, paginateSections } from './pagination';
import { HEIGHTS, renderStylesheet } from './stylesheet';
import { buildCoverSection, buildLocationSummary, buildTotalSection } from './summarySections';
import type { DocumentInput, DocumentSection } from './types';
import { formatLocation } from '../reportLabels';

/** WebKit prints a CSS pixel as 0.8 points instead of 0.75, so a page holds less on iOS. */
const PAGE_FILL_RATIO = 0.75 / 0.8;

function listTableSections(input: DocumentInput): DocumentSection[] {
  const { report, includesLocations } = input;
  if (!includesLocations || report.locations.length === 0) {
    return [buildItemSection(i18n.t('reports.document.allItems'), report, input)];
  }
  return [
    buildLocationSummary(input),
    ...report.locations.map((group) =>
      buildItemSection(formatLocation(group.location), group, input),
    ),
  ];
}

function renderPart({ section, startIndex, endIndex }: PagePart<DocumentSection>): Markup[] {
  return [section.renderHeader(startIndex > 0), ...section.rows.slice(startIndex, endIndex)];
}

/** The insurance report as a self-contained HTML document. */
export function renderDocument(input: DocumentInput): string {
  const { paper, date } = input;
  const title = joinFacts([i18n.t('reports.document.subject'), formatDate(date, 'long')]);
  const sections = [
    buildCoverSection(input),
    ...listTableSections(input),
    buildTotalSection(input),
  ];
  const contentHeight = (paper.height - 2 * paper.margin) * PAGE_FILL_RATIO - HEIGHTS.pageHeader;
  const pages = paginateSections(sections, contentHeight);

  function renderPage(parts: PagePart<DocumentSection>[], index: number): Markup {
    const position = { pageNumber: index + 1, pageCount: pages.length };
    return markup`<section class="page">
      <div class="pageHeader">
        <b class="brand">${i18n.t('reports.document.brand')}</b>
        <span>${title}</span>
        <span class="trailing">${i18n.t('reports.document.page', position)}</span>
      </div>
      ${parts.map(renderPart)}
    </section>`;
  }

  return markup`<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title>${renderStylesheet(input)}</head>
      <body>${pages.map(renderPage)}</body>
    </html>`.html;
}
