import { type Field, FIELDS, type Layout } from './layouts';

export interface TableRow {
  /** The row as a spreadsheet numbers it, or the position of an XML item, from 1. */
  rowNumber: number;
  /** Trimmed cell text. A blank cell and a missing column are both absent. */
  fields: Partial<Record<Field, string>>;
  /** `extraCells` is a value past the last column, so cells may be under the wrong headings. */
  skipReason?: 'extraCells' | 'totalRow';
}

/** A CSV or XML export, reduced to the fields that its layout names. */
export interface Table {
  layout: Layout;
  rows: TableRow[];
  /** False for a file that a spreadsheet may have saved with decimal commas. */
  impliesDecimalPoint: boolean;
}

export interface ColumnMapping {
  layout: Layout;
  columnIndexes: [Field, number][];
}

/** Drops case, spaces, punctuation and a bracketed unit: `Price paid (GBP)` is `pricepaid`. */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

export function findColumnMapping(headings: string[], layouts: Layout[]): ColumnMapping | null {
  const labels = headings.map(normalizeLabel);
  for (const layout of layouts) {
    const indexByField = new Map<Field, number>();
    for (const field of FIELDS) {
      const aliases = layout.columns[field] ?? [];
      const label = aliases.map(normalizeLabel).find((alias) => labels.includes(alias));
      if (label !== undefined) indexByField.set(field, labels.indexOf(label));
    }
    if (layout.requiredFields.every((field) => indexByField.has(field))) {
      return { layout, columnIndexes: [...indexByField] };
    }
  }
  return null;
}

export function extractFields(cells: string[], mapping: ColumnMapping): TableRow['fields'] {
  const fields: TableRow['fields'] = {};
  for (const [field, columnIndex] of mapping.columnIndexes) {
    const text = cells[columnIndex]?.replaceAll('\0', '').trim();
    if (text) fields[field] = mapping.layout.site === 'bricklink' ? decodeEntities(text) : text;
  }
  return fields;
}

const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** BrickLink writes entities such as `&#40;` in its CSV as well as in its XML. */
function decodeEntities(text: string): string {
  return text
    .replace(/&(amp|lt|gt|quot|apos);/g, (entity, name: string) => NAMED_ENTITIES[name] ?? entity)
    .replace(/&#(\d{1,6}|x[\da-f]{1,5});/gi, (_, code: string) =>
      String.fromCodePoint(Number(`0${code}`)),
    );
}
