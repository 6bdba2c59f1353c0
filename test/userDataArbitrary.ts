import fc from 'fast-check';

import { BADGE_CODES } from '@/domain/achievements/badges';
import { fromEpochDay } from '@/domain/calendar/dates';
import { ITEM_KINDS, PRICE_TYPES } from '@/domain/catalog/catalog';
import { IMPORT_SITES } from '@/domain/collection/importSite';
import { CONDITIONS, ITEM_SOURCES, MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { CURRENCIES, MAX_AMOUNT_CENTS } from '@/domain/money/money';
import { TAX_YEAR_STARTS } from '@/domain/reports/taxYear';
import { APPEARANCES, LIST_LAYOUTS, DEFAULT_SETTINGS } from '@/domain/user/settings';
import { getWishlistNameKey, RETIREMENT_ALERT_STATES } from '@/domain/wishlists/wishlist';

import { createTestId } from './factories';

const id = fc.constant(null).map(createTestId);
const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.json({ maxDepth: 1 }));
const date = fc.integer({ min: -7000, max: 21000 }).map(fromEpochDay);
const instant = fc.integer({ min: 0, max: 2e12 }).map((time) => new Date(time).toISOString());
const cents = fc.nat(MAX_AMOUNT_CENTS);
const currency = fc.constantFrom(...CURRENCIES);
const optionalMoney = fc.option(fc.record({ cents, currency }));
const quantity = fc.integer({ min: 1, max: MAX_QUANTITY });
const kind = fc.constantFrom(...ITEM_KINDS);
const refId = fc.constantFrom('001', '10255', '620-3', '1e3', 'fig-014655');

/** Unique by `getKey`, and in the order in which SQLite returns that primary key. */
function buildKeyedArray<Row>(row: fc.Arbitrary<Row>, getKey: (row: Row) => string) {
  return fc
    .uniqueArray(row, { selector: getKey })
    .map((rows) => rows.sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1)));
}

const wishItem = fc.record({
  id,
  kind,
  refId,
  priceType: fc.constantFrom(...PRICE_TYPES),
  targetPrice: optionalMoney,
  alerted: fc.boolean(),
  isAlertDismissed: fc.boolean(),
  retirementAlert: fc.constantFrom(...RETIREMENT_ALERT_STATES),
  createdAt: instant,
});

const filledWishlist = fc.record({
  id,
  name: text.filter((name) => name.trim() !== ''),
  items: buildKeyedArray(wishItem, (item) => item.refId),
});

export const userDataArbitrary = fc
  .record({
    settings: fc.record({
      isOnboarded: fc.constant(true),
      currency,
      appearance: fc.constantFrom(...APPEARANCES),
      analystMode: fc.boolean(),
      notifyNewSets: fc.boolean(),
      anonId: fc.option(fc.uuid()),
      sellingFeePercent: fc.nat(10_000).map((basisPoints) => basisPoints / 100),
      taxYearStart: fc.constantFrom(...TAX_YEAR_STARTS),
      collectionLayout: fc.constantFrom(...LIST_LAYOUTS),
      isCardValueHidden: fc.boolean(),
    }),
    ownedItems: fc.array(
      fc.record({
        id,
        kind,
        refId,
        quantity,
        purchasePrice: optionalMoney,
        purchaseDate: fc.option(date),
        condition: fc.constantFrom(...CONDITIONS),
        source: fc.constantFrom(...ITEM_SOURCES),
        notes: text,
        location: text,
        ownValue: optionalMoney,
        purchaseId: id,
        sale: fc.option(fc.record({ priceCents: cents, feesCents: cents, currency, date })),
        createdAt: instant,
      }),
    ),
    importedCopies: buildKeyedArray(
      fc.record({
        site: fc.constantFrom(...IMPORT_SITES),
        listNumber: fc.nat(9),
        listName: fc.constantFrom('', 'loft'),
        kind,
        refId,
        quantity,
        isWished: fc.boolean(),
        assumedCondition: fc.option(fc.constantFrom(...CONDITIONS)),
        checksum: fc.option(fc.nat()),
      }),
      (copies) => `${copies.site} ${copies.listNumber} ${copies.kind} ${copies.refId}`,
    ),
    pickedMatches: fc.array(fc.record({ rowText: text, kind, refId })),
    filledWishlists: buildKeyedArray(filledWishlist, (wishlist) =>
      getWishlistNameKey(wishlist.name),
    ),
    portfolioPoints: buildKeyedArray(
      fc.record({
        date,
        valueUsdCents: cents,
        investedUsdCents: cents,
        copyCount: fc.nat(),
        checksum: fc.option(fc.maxSafeNat()),
      }),
      (point) => point.date,
    ),
    ownValueChanges: buildKeyedArray(
      fc.record({
        purchaseId: id,
        condition: fc.constantFrom(...CONDITIONS),
        date,
        quantity,
        previousValue: optionalMoney,
        value: optionalMoney,
      }),
      (change) => change.date,
    ),
    badges: buildKeyedArray(
      fc.record({ code: fc.constantFrom(...BADGE_CODES), earnedAt: instant }),
      (badge) => badge.code,
    ),
    streak: fc.record({
      current: fc.nat(),
      best: fc.nat(),
      lastOpenDate: fc.option(date),
      lastUtcOffsetMinutes: fc.option(fc.integer({ min: -720, max: 840 })),
    }),
  })
  .map(({ settings, filledWishlists, ...tables }) => ({
    ...tables,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    wishlists: filledWishlists.map((wishlist, order) => ({
      id: wishlist.id,
      name: wishlist.name,
      order,
    })),
    wishItems: filledWishlists.flatMap((wishlist) =>
      wishlist.items.map((item) => ({ ...item, wishlistId: wishlist.id })),
    ),
  }));
