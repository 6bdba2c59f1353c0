import type {
  CollectibleKind,
  ItemKind,
  PriceBasis,
  PriceSource,
  ScoreFactor,
  SetCategory,
  SetStatus,
  Tier,
} from '@/domain/catalog/catalog';
import type { DiscoverListName } from '@/domain/catalog/highlights';
import type { Currency } from '@/domain/money/money';
import type { Store } from '@/domain/user/subscription';

import type { SUBSCRIPTION_STATUSES } from './responseSchemas';
import type { ApiSchemas } from './types';

/** The app's version of each API enum, under the API's name. */
interface AppEnums {
  CollectibleKind: CollectibleKind;
  Currency: Currency;
  DiscoverListName: DiscoverListName;
  ItemKind: ItemKind;
  PriceBasis: PriceBasis;
  PriceSource: PriceSource;
  ScoreFactor: ScoreFactor;
  SetCategory: SetCategory;
  SetStatus: SetStatus;
  Store: Store;
  SubscriptionStatus: (typeof SUBSCRIPTION_STATUSES)[number];
  Tier: Tier;
}

type ApiEnums = Pick<ApiSchemas, keyof AppEnums>;
type AssertAssignable<Source extends Target, Target> = Source;

/** Fails the type check if the app or the API has an enum value that the other lacks. */
export type EnumChecks = [
  AssertAssignable<AppEnums, ApiEnums>,
  AssertAssignable<ApiEnums, AppEnums>,
];
