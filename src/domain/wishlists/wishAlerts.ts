import type { RetirementAlertState, Wish, WishItem } from './wishlist';
import { compareWithTarget, type PriceContext, type TargetComparison } from './wishTargets';
import { type CatalogItem, type CatalogSet, getItemKey, type PriceType } from '../catalog/catalog';
import { sortByValue } from '../catalog/sortByValue';
import { groupByKey } from '../groupByKey';

interface AlertBase {
  key: string;
  /** The records behind the alert, one for each list. */
  wishItems: WishItem[];
}

export interface TargetAlert extends AlertBase, TargetComparison {
  reason: 'target';
  catalogItem: CatalogItem;
  priceType: PriceType;
}

export interface RetirementAlert extends AlertBase {
  reason: 'retirement';
  catalogItem: CatalogSet;
}

export type WishAlert = TargetAlert | RetirementAlert;

interface AlertEvaluation {
  /** The alerts that need a notification. */
  newAlerts: WishAlert[];
  /** The wish items whose alert state has changed, with the new state. */
  changedItems: WishItem[];
}

/** One alert per item and price type, for its lowest reached target. The largest discount is first. */
function listTargetAlerts(wishes: Wish[], context: PriceContext): TargetAlert[] {
  const alertsByKey = new Map<string, TargetAlert>();
  for (const { wishItem, catalogItem } of wishes) {
    const comparison = compareWithTarget(catalogItem, wishItem, context);
    if (!catalogItem || !comparison?.isReached || wishItem.isAlertDismissed) continue;
    const { priceType } = wishItem;
    const key = `${getItemKey(wishItem)}:${priceType}`;
    const other = alertsByKey.get(key);
    const lowest = other && other.progress < comparison.progress ? other : comparison;
    const wishItems = [...(other?.wishItems ?? []), wishItem];
    alertsByKey.set(key, { ...lowest, reason: 'target', key, wishItems, catalogItem, priceType });
  }
  return [...alertsByKey.values()].sort((first, second) => second.progress - first.progress);
}

/** The records of one set share a state, so that a second list does not repeat the alert. */
function getSharedRetirementState(wishItems: WishItem[]): RetirementAlertState {
  const states = wishItems.map((wishItem) => wishItem.retirementAlert);
  if (states.includes('dismissed')) return 'dismissed';
  return states.includes('fired') ? 'fired' : 'armed';
}

/** One alert per retiring set. The earliest `exitDate` is first. */
function listRetirementAlerts(wishes: Wish[]): RetirementAlert[] {
  const wishesByKey = groupByKey(wishes, ({ wishItem }) => getItemKey(wishItem));
  const alerts = [...wishesByKey].flatMap<RetirementAlert>(([key, itemWishes]) => {
    const catalogItem = itemWishes[0]?.catalogItem;
    if (catalogItem?.kind !== 'set' || catalogItem.status !== 'retiring') return [];
    const wishItems = itemWishes.map(({ wishItem }) => wishItem);
    if (getSharedRetirementState(wishItems) === 'dismissed') return [];
    return { reason: 'retirement', key, wishItems, catalogItem };
  });
  return sortByValue(alerts, ({ catalogItem }) => catalogItem.exitDate);
}

/** The alerts whose condition holds now and that the user has not dismissed. Targets come first. */
export function listActiveAlerts(wishes: Wish[], context: PriceContext): WishAlert[] {
  return [...listTargetAlerts(wishes, context), ...listRetirementAlerts(wishes)];
}

function isArmed({ reason, wishItems }: WishAlert): boolean {
  return reason === 'target'
    ? wishItems.some((wishItem) => !wishItem.alerted)
    : getSharedRetirementState(wishItems) === 'armed';
}

/** A live price at or below the target fires the alert, and one above it re-arms it. */
function getTargetChanges(
  { wishItem, catalogItem }: Wish,
  context: PriceContext,
): Partial<WishItem> | null {
  const comparison = compareWithTarget(catalogItem, wishItem, context);
  if (!comparison || comparison.isReached === wishItem.alerted) return null;
  return { alerted: comparison.isReached, isAlertDismissed: false };
}

/** The status `retiring` fires the alert. `available`, after a postponement, re-arms it. */
function getRetirementChanges({ wishItem, catalogItem }: Wish): Partial<WishItem> | null {
  const status = catalogItem?.kind === 'set' ? catalogItem.status : null;
  if (wishItem.retirementAlert === 'armed') {
    return status === 'retiring' ? { retirementAlert: 'fired' } : null;
  }
  return status === 'available' ? { retirementAlert: 'armed' } : null;
}

export function evaluateAlerts(wishes: Wish[], context: PriceContext): AlertEvaluation {
  const changedItems = wishes.flatMap((wish) => {
    const targetChanges = getTargetChanges(wish, context);
    const retirementChanges = getRetirementChanges(wish);
    if (!targetChanges && !retirementChanges) return [];
    return { ...wish.wishItem, ...targetChanges, ...retirementChanges };
  });
  return { newAlerts: listActiveAlerts(wishes, context).filter(isArmed), changedItems };
}

/** A dismissed alert also counts as fired, so that no notification follows it. */
const DISMISSED_STATES = {
  target: { alerted: true, isAlertDismissed: true },
  retirement: { retirementAlert: 'dismissed' },
} as const;

/** Those of `storedItems` that are behind `alerts`, with those alerts dismissed. */
export function applyDismissals(storedItems: WishItem[], alerts: WishAlert[]): WishItem[] {
  const changesById = new Map<string, Partial<WishItem>>();
  for (const { reason, wishItems } of alerts) {
    for (const { id } of wishItems) {
      changesById.set(id, { ...changesById.get(id), ...DISMISSED_STATES[reason] });
    }
  }
  return storedItems
    .filter(({ id }) => changesById.has(id))
    .map((wishItem) => ({ ...wishItem, ...changesById.get(wishItem.id) }));
}
