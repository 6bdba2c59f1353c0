import { FIELDS } from '../readers/fields';
import { CSV_LAYOUTS, type Layout, XML_LAYOUTS } from '../readers/layouts';
import { parseItemType } from '../readers/references';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from '../readers/sheet';
import {
  type ColumnIndexes,
  getBodyRows,
  getHeadings,
  type SheetMapping,
} from '../readers/sheetMapping';
import { isStandardHeading } from '../readers/standardHeadings';
import { normalizeLabel } from '../readers/text';

export type LayoutMatch = Pick<SheetMapping, 'sheet' | 'layout' | 'headerIndex' | 'columnIndexes'>;

/** More than the "Theme", "Year", "Pieces" and the like of a collector's own list. */
const MIN_STANDARD_HEADING_COUNT = 8;
const PART_LABELS = ['part', 'partnum', 'partnumber', 'blitemno'];

/** Returns null when no row near the top is the header of a known layout. */
export function findLayoutMatch(sheet: Sheet): LayoutMatch | null {
  const leadingRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  for (const [headerIndex, { cells }] of leadingRows.entries()) {
    const labels = cells.map(normalizeLabel);
    for (const layout of sheet.isXml ? XML_LAYOUTS : CSV_LAYOUTS) {
      const columnIndexes = findColumnIndexes(labels, layout);
      if (layout.requiredFields.every((field) => field in columnIndexes)) {
        return { sheet, layout, headerIndex, columnIndexes };
      }
    }
  }
  return null;
}

/** True if the sheet has headings that no collector would have chosen. */
export function isSiteExport(match: LayoutMatch): boolean {
  const { sheet, layout } = match;
  const standardHeadings = getHeadings(match).filter((heading) =>
    isStandardHeading(heading, layout),
  );
  return (
    sheet.isXml ||
    layout.hasUniqueHeadings === true ||
    standardHeadings.length >= MIN_STANDARD_HEADING_COUNT
  );
}

export function isPartsList(match: LayoutMatch): boolean {
  const typeIndex = match.columnIndexes.itemType;
  if (typeIndex !== undefined) {
    return getBodyRows(match).every(
      ({ cells }) => parseItemType(cells[typeIndex] ?? '') === 'part',
    );
  }
  const labels = getHeadings(match).map(normalizeLabel);
  // Without a colour, "Part number" is a collector's name for the set number.
  const hasColor = labels.some((label) => /colou?r/.test(label));
  return (
    labels.includes('elementid') ||
    (hasColor && labels.some((label) => PART_LABELS.includes(label)))
  );
}

/** BrickLink's download of a store's orders names the buyer where a customer's names the seller. */
export function isReceivedOrderList(match: LayoutMatch): boolean {
  const labels = getHeadings(match).map(normalizeLabel);
  return (
    match.columnIndexes.orderId !== undefined &&
    labels.includes('buyer') &&
    !labels.includes('seller')
  );
}

function findColumnIndexes(labels: string[], layout: Layout): ColumnIndexes {
  const columnIndexes: ColumnIndexes = {};
  for (const field of FIELDS) {
    const aliases = layout.columns[field] ?? [];
    const label = aliases.map(normalizeLabel).find((alias) => labels.includes(alias));
    if (label !== undefined) columnIndexes[field] = labels.indexOf(label);
  }
  return columnIndexes;
}
