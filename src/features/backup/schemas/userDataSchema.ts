import { z } from 'zod';

import { BADGE_CODES } from '@/domain/achievements/badges';
import { getItemKey, ITEM_KINDS, PRICE_TYPES } from '@/domain/catalog/catalog';
import { IMPORT_SITES } from '@/domain/collection/importSite';
import {
  CONDITIONS,
  getDetailsKey,
  ITEM_SOURCES,
  MAX_QUANTITY,
  type OwnedItem,
} from '@/domain/collection/ownedItem';
import { CURRENCIES, MAX_AMOUNT_CENTS } from '@/domain/money/money';
import { TAX_YEAR_STARTS } from '@/domain/reports/taxYear';
import { APPEARANCES, DEFAULT_SETTINGS, LIST_LAYOUTS } from '@/domain/user/settings';
import type { UserData } from '@/domain/user/userData';
import { getWishlistNameKey, RETIREMENT_ALERT_STATES } from '@/domain/wishlists/wishlist';

const idSchema = z.string().min(1);
const countSchema = z.int().min(0);
const centsSchema = countSchema.max(MAX_AMOUNT_CENTS);
const moneySchema = z.object({ cents: centsSchema, currency: z.enum(CURRENCIES) });
const itemRefFields = { kind: z.enum(ITEM_KINDS), refId: idSchema };

const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  currency: z.enum(CURRENCIES),
  appearance: z.enum(APPEARANCES),
  analystMode: z.boolean(),
  notifyNewSets: z.boolean(),
  anonId: z.guid().nullable(),
  sellingFeePercent: z.number().min(0).max(100),
  taxYearStart: z.enum(TAX_YEAR_STARTS).default(DEFAULT_SETTINGS.taxYearStart),
  collectionLayout: z.enum(LIST_LAYOUTS).default(DEFAULT_SETTINGS.collectionLayout),
  isCardValueHidden: z.boolean().default(DEFAULT_SETTINGS.isCardValueHidden),
});

const ownedItemSchema = z.object({
  id: idSchema,
  purchaseId: idSchema.optional(),
  ...itemRefFields,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  purchasePrice: moneySchema.nullable(),
  purchaseDate: z.iso.date().nullable(),
  condition: z.enum(CONDITIONS),
  source: z.enum(ITEM_SOURCES),
  notes: z.string(),
  location: z.string().default(''),
  ownValue: moneySchema.nullable().default(null),
  sale: z
    .object({
      priceCents: centsSchema,
      feesCents: centsSchema,
      currency: z.enum(CURRENCIES),
      date: z.iso.date(),
    })
    .nullable(),
  createdAt: z.iso.datetime(),
});

/** Version 1 has no `purchaseId`. There, the parts of a split record share all their details. */
function assignPurchaseIds(items: z.output<typeof ownedItemSchema>[]): OwnedItem[] {
  const purchaseIdsByKey = new Map<string, string>();
  return items.map((item) => {
    const key = item.createdAt + getDetailsKey(item);
    const purchaseId = item.purchaseId ?? purchaseIdsByKey.get(key) ?? item.id;
    purchaseIdsByKey.set(key, purchaseId);
    return { ...item, purchaseId };
  });
}

const importedCopiesSchema = z.object({
  site: z.enum(IMPORT_SITES),
  listNumber: countSchema.default(0),
  listName: z.string().default(''),
  ...itemRefFields,
  quantity: countSchema,
  isWished: z.boolean().default(false),
  assumedCondition: z.enum(CONDITIONS).nullable().default('built'),
  checksum: countSchema.nullable().default(null),
});

const wishItemSchema = z.object({
  id: idSchema,
  wishlistId: idSchema,
  ...itemRefFields,
  priceType: z.enum(PRICE_TYPES),
  targetPrice: moneySchema.nullable(),
  alerted: z.boolean(),
  isAlertDismissed: z.boolean().default(false),
  retirementAlert: z.enum(RETIREMENT_ALERT_STATES).default('armed'),
  createdAt: z.iso.datetime(),
});

function areUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

/** Rows are written as upserts, so a repeated key would drop a row without an error. */
function hasConsistentKeys({ ownedItems, wishlists, wishItems }: UserData): boolean {
  const wishlistIds = wishlists.map((wishlist) => wishlist.id);
  return (
    areUnique(ownedItems.map((item) => item.id)) &&
    areUnique(wishlistIds) &&
    areUnique(wishlists.map((wishlist) => getWishlistNameKey(wishlist.name))) &&
    areUnique(wishItems.map((item) => item.id)) &&
    areUnique(wishItems.map((item) => `${item.wishlistId} ${getItemKey(item)}`)) &&
    wishItems.every((item) => wishlistIds.includes(item.wishlistId))
  );
}

/**
 * Drops unknown keys. The annotation makes a missing field of `UserData` a type error. A field that
 * an older format version lacks needs a default.
 */
export const userDataSchema: z.ZodType<UserData> = z
  .object({
    settings: settingsSchema,
    ownedItems: z.array(ownedItemSchema).transform(assignPurchaseIds),
    importedCopies: z.array(importedCopiesSchema),
    pickedMatches: z.array(z.object({ rowText: z.string(), ...itemRefFields })).default([]),
    wishlists: z.array(z.object({ id: idSchema, name: z.string().min(1), order: z.int() })),
    wishItems: z.array(wishItemSchema),
    portfolioPoints: z.array(
      z.object({
        date: z.iso.date(),
        valueUsdCents: countSchema,
        investedUsdCents: countSchema,
        copyCount: countSchema,
        checksum: countSchema.nullable().default(null),
      }),
    ),
    ownValueChanges: z
      .array(
        z.object({
          purchaseId: idSchema,
          condition: z.enum(CONDITIONS),
          date: z.iso.date(),
          quantity: ownedItemSchema.shape.quantity.default(1),
          previousValue: moneySchema.nullable(),
          value: moneySchema.nullable().default(null),
        }),
      )
      .default([]),
    badges: z.array(z.object({ code: z.enum(BADGE_CODES), earnedAt: z.iso.datetime() })),
    streak: z.object({
      current: countSchema,
      best: countSchema,
      lastOpenDate: z.iso.date().nullable(),
      lastUtcOffsetMinutes: z.int().nullable().default(null),
    }),
  })
  .refine(hasConsistentKeys);
