import { CONDITIONS } from '@/domain/collection/ownedItem';

import { consistsOfTerms, listTerms } from './headingTerms';
import { findCurrencyText, parseFileAmount } from '../readers/amounts';
import { parseCount } from '../readers/copies';
import { parseDateReadings } from '../readers/dates';
import { parseItemType } from '../readers/references';
import type { Column } from '../readers/sheetMapping';
import {
  isGiftWord,
  isNoWord,
  isYesWord,
  parseWordMeaning,
  type WordMeaning,
} from '../readers/words';

export type ColumnTest = (column: Column) => boolean;

function requireShare(minShare: number, isMatch: (cell: string) => boolean): ColumnTest {
  return ({ samples }) => {
    const values = samples.filter((sample) => !/^([-–—?]+|n\/a|unknown)$/i.test(sample));
    return values.length > 0 && values.filter(isMatch).length >= values.length * minShare;
  };
}

function hasMeaning(text: string, meanings: readonly WordMeaning[]): boolean {
  const meaning = parseWordMeaning(text);
  return meaning !== undefined && meanings.includes(meaning);
}

function isDate(cell: string): boolean {
  return Object.values(parseDateReadings(cell)).some((date) => date !== null);
}

export const holdsAmounts = requireShare(
  0.3,
  (cell) => parseFileAmount(cell, '.') !== null || isGiftWord(cell),
);
export const holdsFees = requireShare(0.5, (cell) => /\d/.test(cell) && !cell.includes('%'));
export const holdsDates = requireShare(0.5, isDate);
/** Under "Bought" or "Sold", `2019` and `June 2019` are no prices. */
const holdsYears = requireShare(0.8, (cell) =>
  /^(\D{3,10})?(19[6-9]|20[0-3])\d$|^[a-z]{3}-\d\d$/i.test(cell),
);
export const holdsCounts = requireShare(0.5, (cell) => parseCount(cell) !== null);
export const holdsSmallCounts = requireShare(0.8, (cell) => (parseCount(cell) ?? Infinity) < 10);
export const holdsFlags = requireShare(0.7, (cell) => isYesWord(cell) || isNoWord(cell));
export const holdsCurrencies = requireShare(0.8, (cell) => findCurrencyText(cell) === cell);
export const holdsItemTypes = requireShare(0.6, (cell) => parseItemType(cell) !== undefined);
export const holdsConditions = requireShare(
  0.5,
  (cell) => cell.length > 2 && hasMeaning(cell, CONDITIONS),
);
const holdsKnownWords = requireShare(0.5, (cell) => parseWordMeaning(cell) !== undefined);
export const holdsStatuses: ColumnTest = (column) =>
  holdsKnownWords(column) && column.samples.some((cell) => hasMeaning(cell, ['wanted', 'sold']));
export const holdsText = requireShare(0.8, (cell) => /[a-z]{3}/i.test(cell));
/** Under "Bought", `1` and `3` are no prices. */
const holdsOwnedCounts: ColumnTest = (column) =>
  listTerms(column.heading).includes('owned') && holdsSmallCounts(column);
export const holdsPrices: ColumnTest = (column) =>
  holdsAmounts(column) && !holdsYears(column) && !holdsOwnedCounts(column);
/** Lower case tells BrickLink's ids from a seller's own stock codes, such as `INV001`. */
export const holdsMinifigIds = requireShare(0.8, (cell) =>
  /^([a-z]{2,6}\d{3,4}[a-z]?|fig-\d{6})$/.test(cell),
);
export const holdsFlagsOrCounts: ColumnTest = (column) =>
  holdsFlags(column) || holdsSmallCounts(column);
export const holdsMostlyOnes = requireShare(0.4, (cell) => cell === '1');
/** A "Status" column can also say whether LEGO still sells the set. */
export const lacksAvailability = requireShare(
  0.6,
  (cell) => !/retir|available|\beol\b|current/i.test(cell),
);

export const lacksHeading: ColumnTest = ({ heading }) => heading === '';
export const hasConditionHeading: ColumnTest = ({ heading }) =>
  heading.length > 2 && hasMeaning(heading, CONDITIONS);
/** "Price" or "Total price", but not "BrickLink price" or "Price new". */
export const hasPlainPriceHeading: ColumnTest = ({ heading }) =>
  consistsOfTerms(heading, ['price', 'perCopy', 'total', 'personal']);

/** "Date" or "Order date", but not "Date built". */
export const hasPlainDateHeading: ColumnTest = ({ heading }) =>
  consistsOfTerms(heading, ['date', 'otherCode']);
/** "Sold?", but not "Sold for". */
export const hasSoldHeading: ColumnTest = ({ heading }) =>
  hasMeaning(heading, ['sold']) && !/\s\w/.test(heading);
export const hasBuyerHeading: ColumnTest = ({ heading }) => /^sold[ _]?to$/i.test(heading);
/** "Number", "Total" or no heading. */
export const hasNeutralHeading: ColumnTest = ({ heading }) => /^(number|total)?$/i.test(heading);
