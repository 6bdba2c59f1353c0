import fc from 'fast-check';

import { listHoldings } from '@/db/repositories/ownedItems';
import { addCalendarDays } from '@/domain/calendar/dates';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import { revertSale, sellCopies } from '@/domain/collection/purchaseParts';
import { CURRENCIES, type Currency, MAX_AMOUNT_CENTS } from '@/domain/money/money';
import { getPurchaseCost, sumHoldings, valuePortfolio } from '@/domain/portfolio/portfolio';
import {
  createOwnedItemSchema,
  toOwnedItemFields,
} from '@/features/ownedItems/schemas/ownedItemSchema';
import { editOwnedItems } from '@/features/ownedItems/services/editOwnedItems';
import type { Runtime } from '@/runtime/runtime';
import { saveSettings } from '@/runtime/saveSettings';

import { createTestApp } from './createTestApp';
import { buildCatalogSet, buildOwnedItem } from './factories';

const SEED = 20270108;

const currencies = fc.constantFrom(...CURRENCIES);
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const dates = fc.nat(2500).map((ageDays) => addCalendarDays('2027-01-08', -ageDays));
const rates = fc.integer({ min: 400_000, max: 5_000_000 });
const rateSeries = fc.record({
  dates: fc.constant(['2021-01-01', '2025-01-01']),
  microsPerUsd: fc.tuple(rates, rates),
});
// ILS has no rate, so some amounts are unknown.
const exchanges = fc.record({
  currency: currencies,
  fxTable: fc.record({ GBP: rateSeries, EUR: rateSeries, CAD: rateSeries, AUD: rateSeries }),
});
const sales = fc.record({
  priceCents: amounts,
  feesCents: amounts,
  currency: currencies,
  date: dates,
});
const ownedItems = fc
  .record({
    quantity: fc.integer({ min: 1, max: 999 }),
    purchasePrice: fc.option(fc.record({ cents: amounts, currency: currencies })),
    purchaseDate: fc.option(dates),
    condition: fc.constantFrom(...CONDITIONS),
  })
  .map(buildOwnedItem);
const marketPrices = fc.option(fc.integer({ min: 1, max: 2_000_000 }).map((cents) => cents / 100));
const holdings = fc.record({
  ownedItem: ownedItems,
  catalogItem: fc.option(
    fc.record({ newPrice: marketPrices, usedPrice: marketPrices }).map(buildCatalogSet),
  ),
});
const itemsWithSoldCopies = ownedItems.chain((ownedItem) =>
  fc.record({
    ownedItem: fc.constant(ownedItem),
    soldCopies: fc.record({
      quantity: fc.integer({ min: 1, max: ownedItem.quantity }),
      sale: sales,
    }),
  }),
);

/** `BigInt` throws on a fraction, so this also checks that every amount is in whole cents. */
function sumExactly(values: (number | null)[]) {
  return Number(values.reduce((sum, value) => sum + BigInt(value ?? 0), 0n));
}

async function readPortfolio({ database, settingsStore, syncStore }: Runtime) {
  const { currency } = settingsStore.getState();
  const { fxTable } = syncStore.getState();
  return valuePortfolio(await database.read(listHoldings), { currency, fxTable });
}

/** As if the user opened the edit form of each item and tapped Save. */
async function resaveItems(runtime: Runtime, displayCurrency: Currency) {
  const edits = (await runtime.database.read(listHoldings)).map(({ ownedItem }) => ({
    id: ownedItem.id,
    ...createOwnedItemSchema(ownedItem, [ownedItem]).parse(
      toOwnedItemFields(ownedItem, displayCurrency),
    ),
  }));
  await editOwnedItems(runtime, edits);
}

test('rows sum to their total, to the cent', () => {
  const property = fc.property(fc.array(holdings), exchanges, (someHoldings, exchange) => {
    const rows = valuePortfolio(someHoldings, exchange).holdings;

    expect(sumHoldings(rows)).toMatchObject({
      valueCents: sumExactly(rows.map((row) => row.valueCents)),
      costCents: sumExactly(rows.map((row) => row.costCents)),
      profitCents: sumExactly(rows.map((row) => row.profitCents)),
    });
  });
  fc.assert(property, { seed: SEED });
});

test('a partial sale conserves quantity', () => {
  const property = fc.property(itemsWithSoldCopies, ({ ownedItem, soldCopies }) => {
    const records = sellCopies([ownedItem], ownedItem.id, soldCopies, () => 'split');

    expect(sumExactly(records.map((record) => record.quantity))).toBe(ownedItem.quantity);
  });
  fc.assert(property, { seed: SEED });
});

test('a partial sale conserves cost in every currency', () => {
  const property = fc.property(
    itemsWithSoldCopies,
    exchanges,
    ({ ownedItem, soldCopies }, exchange) => {
      const records = sellCopies([ownedItem], ownedItem.id, soldCopies, () => 'split');

      const costs = records.map((record) => getPurchaseCost(record, exchange));
      expect(sumExactly(costs)).toBe(getPurchaseCost(ownedItem, exchange) ?? 0);
    },
  );
  fc.assert(property, { seed: SEED });
});

test('undoing any sale restores the original record', () => {
  const property = fc.property(itemsWithSoldCopies, ({ ownedItem, soldCopies }) => {
    const records = sellCopies([ownedItem], ownedItem.id, soldCopies, () => 'split');

    expect(revertSale(records, records.at(-1).id)).toEqual([ownedItem]);
  });
  fc.assert(property, { seed: SEED });
});

test('switching currency, saving every item and switching back changes nothing', async () => {
  const property = fc.asyncProperty(fc.array(ownedItems), currencies, async (items, currency) => {
    const { runtime } = await createTestApp({ ownedItems: items });
    const originalPortfolio = await readPortfolio(runtime);

    await saveSettings(runtime, { currency });
    await resaveItems(runtime, currency);
    await saveSettings(runtime, { currency: 'USD' });

    expect(await readPortfolio(runtime)).toEqual(originalPortfolio);
  });
  await fc.assert(property, { seed: SEED, numRuns: 25 });
});
