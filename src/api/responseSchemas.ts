import { z } from 'zod';

import type { ApiSchemas } from './types';

/** A validator of the generated type `Name`, so that a change of the API fails the type check. */
type ResponseSchema<Name extends keyof ApiSchemas> = z.ZodType<ApiSchemas[Name]>;

const countSchema = z.int().nonnegative();
const instantSchema = z.iso.datetime({ offset: true });

/** Checks only for an array. The cache's table constraints reject a malformed row. */
function defineRowList<Row>(): z.ZodType<Row[]> {
  return z.custom<Row[]>(Array.isArray);
}

/** Checks only the fields in `shape`. The cache's table constraints check the others. */
function defineRow<Row>(shape: Partial<Record<keyof Row, z.ZodType>>): z.ZodType<Row> {
  return z.custom<Row>((value) => z.object(shape).safeParse(value).success);
}

export const catalogPageSchema: ResponseSchema<'CatalogPage'> = z.object({
  catalogId: z.string(),
  publishedAt: instantSchema,
  nextCursor: z.string().nullable(),
  pageIndex: countSchema,
  pageCount: z.int().positive(),
  credits: z.array(
    z.object({
      name: z.string(),
      notice: z.string(),
      url: z.string().nullable(),
      isSimulated: z.boolean(),
    }),
  ),
  sets: defineRowList<ApiSchemas['CatalogSet']>(),
  minifigs: defineRowList<ApiSchemas['Minifig']>(),
  bagCodes: defineRowList<ApiSchemas['BagCode']>(),
  valuations: defineRowList<ApiSchemas['Valuation']>(),
  minifigPrices: defineRowList<ApiSchemas['MinifigPrice']>(),
  prices: defineRowList<ApiSchemas['PriceSnapshot']>(),
  priceHistories: defineRowList<ApiSchemas['PriceHistory']>(),
  fxRates: defineRowList<ApiSchemas['FxRate']>(),
});

export const barcodeMatchSchema = defineRow<ApiSchemas['BarcodeMatch']>({
  setNumber: z.string(),
  name: z.string(),
  otherSetNumbers: z.array(z.string()),
});

export const bagMatchSchema = defineRow<ApiSchemas['BagMatch']>({
  code: z.string(),
  series: z.string(),
  name: z.string(),
});

const priceGainSchema: ResponseSchema<'PriceGain'> = z.object({
  percent: z.number(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});

export const discoverListSchema: ResponseSchema<'DiscoverList'> = z.object({
  setNumbers: z.array(z.string()),
  gains: z.record(z.string(), priceGainSchema),
});

export const setOfDaySchema: ResponseSchema<'SetOfDay'> = z.object({
  date: z.iso.date(),
  setNumber: z.string(),
  gain: priceGainSchema,
});

export const leaderboardRankSchema: ResponseSchema<'LeaderboardRank'> = z.object({
  rank: z.int().positive(),
  of: z.int().positive(),
  tiedCount: countSchema,
});

export const leaderboardBandsSchema: ResponseSchema<'LeaderboardBands'> = z.object({
  bandCounts: z.array(countSchema),
});

export const SUBSCRIPTION_STATUSES = ['active', 'pending', 'expired', 'refused'] as const;

export const subscriptionVerificationSchema: ResponseSchema<'SubscriptionVerification'> = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: instantSchema.nullable(),
});
