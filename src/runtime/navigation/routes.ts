import type { Href } from 'expo-router';

import type { ItemRef } from '@/domain/catalog/catalog';
import type { Condition, ItemSource } from '@/domain/collection/ownedItem';
import type { Cents } from '@/domain/money/money';

/** Initial values of the add form. */
export interface AddItemDefaults {
  /** Per copy, in the display currency. */
  priceCents?: Cents;
  condition?: Condition;
  source?: ItemSource;
}

export function getItemPath({ kind, refId }: ItemRef): string {
  return `/${kind}/${encodeURIComponent(refId)}`;
}

export function getAddItemHref({ kind, refId }: ItemRef, defaults: AddItemDefaults = {}): Href {
  return { pathname: '/item/add', params: { kind, refId, ...defaults } };
}

export function getEditItemHref(id: string): Href {
  return { pathname: '/item/[id]', params: { id } };
}

export function getSellItemHref(id: string): Href {
  return { pathname: '/item/[id]/sell', params: { id } };
}

/** `priceCents` is the initial asking price, in the display currency. */
export function getProfitCheckHref(setNumber: string, priceCents?: Cents): Href {
  return { pathname: '/profit-check', params: { setNumber, priceCents } };
}

/** The names are query parameters, because a name can hold a slash. */
export function getThemeHref(theme: string, subtheme?: string): Href {
  return { pathname: '/theme', params: { theme, ...(subtheme && { subtheme }) } };
}

export function getSeriesHref(seriesNumber: string): Href {
  return { pathname: '/series/[seriesNumber]', params: { seriesNumber } };
}

/** Initial values of the wish form. */
interface AddWishDefaults {
  /** Without it, the form starts on the first list that lacks the item. */
  wishlistId?: string;
  /** The target, in the display currency. */
  priceCents?: Cents;
}

export function getAddWishHref({ kind, refId }: ItemRef, defaults: AddWishDefaults = {}): Href {
  return { pathname: '/wish/add', params: { kind, refId, ...defaults } };
}

export function getEditWishHref(id: string): Href {
  return { pathname: '/wish/[id]', params: { id } };
}

export function getWishSearchHref(wishlistId?: string): Href {
  return { pathname: '/wish/search', params: wishlistId ? { wishlistId } : {} };
}
