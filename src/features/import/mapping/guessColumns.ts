import {
  type ColumnTest,
  hasBuyerHeading,
  hasConditionHeading,
  hasNeutralHeading,
  hasPlainDateHeading,
  hasPlainPriceHeading,
  hasSoldHeading,
  holdsAmounts,
  holdsConditions,
  holdsCounts,
  holdsCurrencies,
  holdsDates,
  holdsFees,
  holdsFlags,
  holdsFlagsOrCounts,
  holdsItemTypes,
  holdsMostlyOnes,
  holdsPrices,
  holdsSmallCounts,
  holdsStatuses,
  holdsText,
  lacksAvailability,
  lacksHeading,
} from './columnTests';
import { listTerms, type Term } from './headingTerms';
import type { Field } from '../readers/fields';
import type { Column, ColumnIndexes } from '../readers/sheetMapping';

interface Rule {
  field: Field;
  /** The heading has all of these terms. */
  terms?: Term[];
  /** The heading has none of these terms. */
  without?: Term[];
  tests?: ColumnTest[];
}

const NOT_PRICE: Term[] = [
  'reference',
  'contents',
  'surcharge',
  'fees',
  'target',
  'date',
  'year',
  'otherCode',
  'vendor',
];
const NOT_PRICE_PAID: Term[] = [...NOT_PRICE, 'sale'];

/** In order of certainty. A rule applies to the first free column that fits, if its field is free. */
const RULES: Rule[] = [
  { field: 'variant', terms: ['variant'], tests: [holdsCounts] },
  { field: 'itemType', terms: ['type'], tests: [holdsItemTypes] },
  { field: 'saleCurrency', terms: ['currency', 'sale'] },
  { field: 'ownValueCurrency', terms: ['currency', 'value', 'personal'] },
  { field: 'currency', without: ['reference', 'value'], tests: [holdsCurrencies] },

  { field: 'saleDate', terms: ['sale', 'date'], without: ['reference', 'target'] },
  {
    field: 'saleDate',
    terms: ['sale'],
    without: ['reference', 'target', 'price'],
    tests: [holdsDates],
  },
  { field: 'purchaseDate', terms: ['purchase', 'date'] },
  { field: 'purchaseDate', terms: ['purchase'], without: ['price'], tests: [holdsDates] },
  { field: 'purchaseDate', terms: ['date'], tests: [hasPlainDateHeading] },
  { field: 'purchaseDate', tests: [lacksHeading, holdsDates] },

  { field: 'soldQuantity', terms: ['sale', 'quantity'], without: ['price'], tests: [holdsCounts] },
  { field: 'soldQuantity', tests: [hasSoldHeading, holdsFlagsOrCounts] },
  { field: 'soldQuantity', tests: [hasBuyerHeading, holdsText] },
  {
    field: 'wishFlag',
    terms: ['wish'],
    without: ['owned', 'price', 'sale'],
    tests: [holdsFlagsOrCounts],
  },
  { field: 'newQuantity', terms: ['newCopies'], without: ['contents'], tests: [holdsSmallCounts] },
  {
    field: 'usedQuantity',
    terms: ['usedCopies'],
    without: ['contents'],
    tests: [holdsSmallCounts],
  },
  {
    field: 'quantity',
    terms: ['quantity'],
    without: ['contents', 'price', 'value'],
    tests: [holdsCounts],
  },
  {
    field: 'quantity',
    terms: ['quantity'],
    without: ['contents', 'perCopy'],
    tests: [holdsSmallCounts],
  },
  {
    field: 'quantity',
    terms: ['owned'],
    without: ['contents', 'value', 'year'],
    tests: [holdsSmallCounts],
  },
  { field: 'quantity', tests: [hasNeutralHeading, holdsSmallCounts, holdsMostlyOnes] },
  {
    field: 'ownedFlag',
    terms: ['owned'],
    without: ['wish', 'value', 'contents'],
    tests: [holdsFlags],
  },

  {
    field: 'saleFees',
    terms: ['fees'],
    without: ['purchase', 'reference', 'surcharge', 'price'],
    tests: [holdsFees],
  },
  { field: 'salePrice', terms: ['sale', 'price'], without: NOT_PRICE, tests: [holdsAmounts] },
  {
    field: 'salePrice',
    terms: ['sale'],
    without: [...NOT_PRICE, 'value', 'purchase'],
    tests: [holdsPrices],
  },
  {
    field: 'targetPrice',
    terms: ['target'],
    without: ['sale', 'reference'],
    tests: [holdsAmounts],
  },
  {
    field: 'pricePaid',
    terms: ['purchase', 'perCopy'],
    without: NOT_PRICE_PAID,
    tests: [holdsAmounts],
  },
  {
    field: 'pricePaid',
    terms: ['purchase', 'price'],
    without: [...NOT_PRICE_PAID, 'total'],
    tests: [holdsAmounts],
  },
  {
    field: 'pricePaid',
    terms: ['purchase'],
    without: [...NOT_PRICE_PAID, 'total'],
    tests: [holdsPrices],
  },
  { field: 'pricePaid', terms: ['purchase'], without: NOT_PRICE_PAID, tests: [holdsPrices] },
  {
    field: 'pricePaid',
    terms: ['price'],
    without: ['total'],
    tests: [hasPlainPriceHeading, holdsAmounts],
  },
  { field: 'pricePaid', terms: ['price'], tests: [hasPlainPriceHeading, holdsAmounts] },
  // A plain "Value" is usually an old market price, which would replace the live one for ever.
  { field: 'ownValue', terms: ['value', 'personal'], tests: [holdsAmounts] },
  { field: 'currency', terms: ['currency'], without: ['reference', 'value', 'price'] },

  { field: 'notes', terms: ['notes'] },
  {
    field: 'location',
    terms: ['location'],
    without: ['purchase', 'sale', 'vendor', 'quantity', 'value'],
  },
  { field: 'condition', terms: ['condition'], tests: [holdsConditions] },
  { field: 'status', tests: [holdsStatuses] },
  { field: 'condition', terms: ['condition'], without: ['packaging'] },
  {
    field: 'status',
    terms: ['status'],
    without: ['reference', 'packaging'],
    tests: [lacksAvailability],
  },
  { field: 'status', terms: ['owned', 'wish'] },
  { field: 'condition', without: ['packaging'], tests: [holdsConditions] },
  { field: 'condition', tests: [hasConditionHeading, holdsFlags] },
  { field: 'name', terms: ['name'], without: ['vendor', 'contents'] },
  { field: 'name', terms: ['set'], tests: [holdsText] },
];

/** Assigns `columns` to the fields that `knownIndexes` lacks, from their headings and contents. */
export function guessColumns(columns: Column[], knownIndexes: ColumnIndexes): ColumnIndexes {
  const indexes = { ...knownIndexes };
  for (const rule of RULES) {
    if (indexes[rule.field] !== undefined) continue;
    const usedIndexes = Object.values(indexes);
    const column = columns.find(
      (candidate) => !usedIndexes.includes(candidate.index) && fitsRule(candidate, rule),
    );
    if (column) indexes[rule.field] = column.index;
  }

  // Under a heading such as "Owned", a blank count means no copies instead of one.
  const quantityHeading = columns.find(({ index }) => index === indexes.quantity)?.heading ?? '';
  if (listTerms(quantityHeading).includes('owned')) {
    indexes.ownedFlag ??= indexes.quantity;
  }
  return indexes;
}

function fitsRule(column: Column, { terms = [], without = [], tests = [] }: Rule): boolean {
  const headingTerms = listTerms(column.heading);
  return (
    terms.every((term) => headingTerms.includes(term)) &&
    !without.some((term) => headingTerms.includes(term)) &&
    tests.every((test) => test(column))
  );
}
