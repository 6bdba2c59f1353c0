import type { CalendarDate } from '@/domain/calendar/dates';
import type { PriceType } from '@/domain/catalog/catalog';
import {
  type Condition,
  CONDITIONS,
  getPriceType,
  type NewOwnedItem,
  type Sale,
} from '@/domain/collection/ownedItem';
import { CURRENCIES, type Currency, type Money } from '@/domain/money/money';

import { type DateReadings, isAmbiguousDate } from '../readers/dates';
import type {
  FileCondition,
  FileEntry,
  FilePrice,
  FileSale,
  ImportFile,
  RowWarning,
  SkipReason,
} from '../readers/types';

/** The possible answers for each ambiguity of a file. Each is asked once per file. */
export const QUESTION_OPTIONS = {
  destination: ['collection', 'wishlist'],
  markedNewCondition: CONDITIONS,
  unstatedCondition: CONDITIONS,
  dollarCurrency: ['USD', 'CAD', 'AUD'],
  missingCurrency: CURRENCIES,
  zeroPrice: ['gift', 'unknown'],
  dateOrder: ['dayFirst', 'monthFirst'],
  undatedSale: ['leaveOut', 'dateToday'],
} as const;

export type QuestionName = keyof typeof QUESTION_OPTIONS;
export type Answers = { [Name in QuestionName]: (typeof QUESTION_OPTIONS)[Name][number] };

export interface Question {
  name: QuestionName;
  entryCount: number;
  /** The first entry that the answer decides. */
  example: FileEntry;
}

export function getDefaultAnswers(file: ImportFile, userCurrency: Currency): Answers {
  const statedCurrency = CURRENCIES.find((currency) =>
    file.entries.some((entry) => entry.pricePaid?.currencyMark === currency),
  );
  const currency = statedCurrency ?? userCurrency;
  return {
    destination: file.suggestedDestination ?? 'collection',
    markedNewCondition: 'built',
    unstatedCondition: 'built',
    dollarCurrency: QUESTION_OPTIONS.dollarCurrency.find((code) => code === currency) ?? 'USD',
    missingCurrency: currency,
    // BrickLink writes 0 for a cost that the seller never entered.
    zeroPrice: file.site === 'bricklink' ? 'unknown' : 'gift',
    dateOrder: currency === 'USD' ? 'monthFirst' : 'dayFirst',
    // Today's date would put an old sale in the current tax year.
    undatedSale: 'leaveOut',
  };
}

export function isWishEntry(entry: FileEntry, file: ImportFile, answers: Answers): boolean {
  return (file.suggestedDestination ? answers.destination : entry.destination) === 'wishlist';
}

/** Only the questions whose answers change the import: a wishlist needs no condition or date. */
export function listQuestions(file: ImportFile, answers: Answers): Question[] {
  const purchases = file.entries.filter((entry) => !isWishEntry(entry, file, answers));
  const listEntriesWithMark = (mark: FilePrice['currencyMark']): FileEntry[] =>
    file.entries.filter((entry) => {
      const prices = isWishEntry(entry, file, answers)
        ? [entry.targetPrice]
        : [entry.pricePaid, entry.ownValue, entry.sale?.price];
      return prices.some((price) => price?.currencyMark === mark && price.cents > 0);
    });

  const entriesByQuestion: [QuestionName, FileEntry[]][] = [
    ['destination', file.suggestedDestination ? file.entries : []],
    ['markedNewCondition', purchases.filter((entry) => entry.condition === 'markedNew')],
    ['unstatedCondition', purchases.filter((entry) => entry.condition === 'unstated')],
    ['dollarCurrency', listEntriesWithMark('dollar')],
    ['missingCurrency', listEntriesWithMark('missing')],
    ['zeroPrice', purchases.filter((entry) => entry.pricePaid?.cents === 0)],
    ['dateOrder', purchases.filter(findAmbiguousDate)],
    ['undatedSale', purchases.filter(({ sale }) => sale?.price && sale.date.dayFirst === null)],
  ];
  return entriesByQuestion.flatMap(([name, entries]) =>
    entries[0] ? { name, entryCount: entries.length, example: entries[0] } : [],
  );
}

export function findAmbiguousDate({ purchaseDate, sale }: FileEntry): DateReadings | undefined {
  return [purchaseDate, sale?.date].find((date) => date && isAmbiguousDate(date));
}

export function resolvePrice(price: FilePrice | null, answers: Answers): Money | null {
  if (price === null || (price.cents === 0 && answers.zeroPrice === 'unknown')) return null;
  return resolveCurrency(price, answers);
}

function resolveCurrency({ cents, currencyMark }: FilePrice, answers: Answers): Money {
  if (currencyMark === 'dollar') return { cents, currency: answers.dollarCurrency };
  return { cents, currency: currencyMark === 'missing' ? answers.missingCurrency : currencyMark };
}

/** The price that a wish item watches. The condition questions are asked only of purchases. */
export function resolvePriceType(condition: FileCondition): PriceType {
  return condition === 'markedNew' || condition === 'unstated' ? 'new' : getPriceType(condition);
}

function resolveCondition({ condition }: FileEntry, answers: Answers): Condition {
  if (condition === 'markedNew') return answers.markedNewCondition;
  return condition === 'unstated' ? answers.unstatedCondition : condition;
}

export function resolvePurchase(
  entry: FileEntry,
  answers: Answers,
  today: CalendarDate,
): { purchase: NewOwnedItem; warnings: RowWarning[] } {
  const date = entry.purchaseDate[answers.dateOrder];
  const isFutureDate = date !== null && date > today;
  return {
    purchase: {
      kind: entry.kind,
      refId: entry.refId,
      quantity: entry.quantity,
      purchasePrice: resolvePrice(entry.pricePaid, answers),
      purchaseDate: isFutureDate ? null : date,
      condition: resolveCondition(entry, answers),
      source: entry.source,
      notes: entry.notes,
      location: entry.location,
      ownValue: entry.ownValue && resolveCurrency(entry.ownValue, answers),
    },
    warnings: isFutureDate
      ? [...entry.warnings, { code: 'futureDate', cellText: date }]
      : entry.warnings,
  };
}

/** Returns the reason for skipping a sold row whose sale cannot be recorded. */
export function resolveSale(
  { price, feesCents, date: dateReadings }: FileSale,
  answers: Answers,
  today: CalendarDate,
): { sale: Sale; warnings: RowWarning[] } | SkipReason {
  if (price === null) return 'sold';
  const statedDate = dateReadings[answers.dateOrder];
  if (statedDate === null && answers.undatedSale === 'leaveOut') return 'undatedSale';
  if (statedDate !== null && statedDate > today) return 'futureSale';

  const { cents: priceCents, currency } = resolveCurrency(price, answers);
  return {
    sale: { priceCents, feesCents, currency, date: statedDate ?? today },
    warnings: statedDate ? [] : [{ code: 'saleDatedToday', cellText: '' }],
  };
}
