import { holdsMinifigIds } from './columnTests';
import { listTerms, type Term } from './headingTerms';
import { findHighest } from '../readers/findHighest';
import { getNumberLikelihood, parseNumberCell } from '../readers/setNumbers';
import type { Column } from '../readers/sheetMapping';

const MIN_SCORE = 0.25;
/** Headings of the other numeric columns. */
const OTHER_NUMBER_TERMS: Term[] = [
  'year',
  'contents',
  'quantity',
  'price',
  'purchase',
  'sale',
  'value',
  'reference',
  'date',
  'location',
  'otherCode',
];

export function getCellLikelihood(cellText: string): number {
  return getNumberLikelihood(parseNumberCell(cellText).number);
}

/** The column whose cells are most like set numbers. A heading only weights its contents. */
export function findNumberColumn(columns: Column[]): Column | undefined {
  const setColumn = findHighest(columns, scoreColumn, MIN_SCORE);
  const minifigColumn = columns.find(holdsMinifigIds);
  if (!setColumn || !minifigColumn) return setColumn ?? minifigColumn;
  return isMinifigList(minifigColumn, setColumn) ? minifigColumn : setColumn;
}

/** A list of minifigures often names the set that each comes from, which is not owned. */
function isMinifigList(minifigColumn: Column, setColumn: Column): boolean {
  return (
    minifigColumn.index < setColumn.index ||
    new Set(minifigColumn.samples).size > new Set(setColumn.samples).size
  );
}

function scoreColumn({ heading, samples }: Column): number {
  // Subheadings and total labels share the column with the numbers.
  const values = samples.filter((sample) => /\d/.test(sample));
  if (values.length < samples.length / 3) return 0;
  const likelihood =
    values.reduce((sum, value) => sum + getCellLikelihood(value), 0) / values.length;
  const score = isRowCounter(values) ? likelihood / 2 : likelihood;

  const terms = listTerms(heading);
  if (terms.some((term) => OTHER_NUMBER_TERMS.includes(term))) return score * 0.3;
  if (terms.includes('set') && terms.includes('identifier')) return score * 2 + 0.5;
  if (terms.includes('set') || terms.includes('identifier')) return score * 1.5;
  return score;
}

function isRowCounter(values: string[]): boolean {
  const firstValue = Number(values[0]);
  return values.length > 2 && values.every((value, index) => Number(value) === firstValue + index);
}
