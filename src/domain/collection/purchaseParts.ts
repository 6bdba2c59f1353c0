/**
 * A purchase is stored as one or more records, its parts, which share a `purchaseId`. Each
 * operation takes all the parts of one purchase and returns the records that replace them.
 */
import { sumQuantities } from './itemCounts';
import {
  getDetailsKey,
  MAX_QUANTITY,
  type NewOwnedItem,
  type OwnedItem,
  type Sale,
} from './ownedItem';
import type { CalendarDate } from '../calendar/dates';

/** The fields of a record that the user can edit. */
export type OwnedItemDetails = Omit<NewOwnedItem, 'kind' | 'refId'>;

export interface OwnedItemEdit extends Partial<OwnedItemDetails> {
  id: string;
  /** The number of unsold copies that the edit applies to. The default is all of them. */
  editedCount?: number;
}

export interface SoldCopies {
  quantity: number;
  sale: Sale;
}

type CreateId = () => string;

function getPart(parts: OwnedItem[], id: string): OwnedItem {
  const part = parts.find((candidate) => candidate.id === id);
  if (!part) throw new Error(`parts has no record with id ${id}.`);
  return part;
}

function holdsUnsoldCopiesOf(candidate: OwnedItem, part: OwnedItem): boolean {
  return candidate.sale === null && getDetailsKey(candidate) === getDetailsKey(part);
}

/** Joins unsold parts with equal details into the first of them, up to `MAX_QUANTITY`. */
function mergeParts(parts: OwnedItem[]): OwnedItem[] {
  const mergedParts: OwnedItem[] = [];
  for (const part of parts) {
    const match = mergedParts.find(
      (candidate) =>
        holdsUnsoldCopiesOf(candidate, part) && candidate.quantity + part.quantity <= MAX_QUANTITY,
    );
    if (match && part.sale === null) match.quantity += part.quantity;
    else mergedParts.push({ ...part });
  }
  return mergedParts;
}

/** The unsold part that the sale of `part` takes further copies from. */
function findUnsoldRemainder(parts: OwnedItem[], part: OwnedItem): OwnedItem | undefined {
  return parts.find(
    (candidate) => candidate.id !== part.id && holdsUnsoldCopiesOf(candidate, part),
  );
}

/** The most copies that the sale of `part` can cover. */
export function getMaxSoldQuantity(parts: OwnedItem[], part: OwnedItem): number {
  const remainder = part.sale && findUnsoldRemainder(parts, part);
  return Math.min(MAX_QUANTITY, part.quantity + (remainder?.quantity ?? 0));
}

function assertSoldQuantity(parts: OwnedItem[], part: OwnedItem, quantity: number): void {
  const maxQuantity = getMaxSoldQuantity(parts, part);
  if (quantity < 1 || quantity > maxQuantity) {
    throw new RangeError(`quantity must be from 1 to ${maxQuantity}, got ${quantity}.`);
  }
}

/** Replaces a sold part by `editedPart`. The unsold quantity changes by the opposite amount. */
function replaceSoldPart(
  parts: OwnedItem[],
  editedPart: OwnedItem,
  createId: CreateId,
): OwnedItem[] {
  const part = getPart(parts, editedPart.id);
  assertSoldQuantity(parts, part, editedPart.quantity);
  const returnedCount = part.quantity - editedPart.quantity;
  const editedParts = parts.map((other) => (other === part ? editedPart : other));
  if (returnedCount > 0) {
    return mergeParts([
      ...editedParts,
      { ...part, id: createId(), quantity: returnedCount, sale: null },
    ]);
  }
  const remainder = findUnsoldRemainder(parts, part);
  return editedParts
    .map((other) =>
      other === remainder ? { ...other, quantity: other.quantity + returnedCount } : other,
    )
    .filter(({ quantity }) => quantity > 0);
}

/** Replaces an unsold part by `editedPart`, except for `keptCount` copies, which keep its id. */
function replaceUnsoldPart(
  parts: OwnedItem[],
  editedPart: OwnedItem,
  keptCount: number,
  createId: CreateId,
): OwnedItem[] {
  if (keptCount === 0) return parts.map((part) => (part.id === editedPart.id ? editedPart : part));
  return [
    ...parts.map((part) => (part.id === editedPart.id ? { ...part, quantity: keptCount } : part)),
    { ...editedPart, id: createId() },
  ];
}

function applyEdit(
  parts: OwnedItem[],
  { editedCount, ...changes }: OwnedItemEdit,
  createId: CreateId,
): OwnedItem[] {
  const editedPart = { ...getPart(parts, changes.id), ...changes };
  const quantity = editedCount ?? editedPart.quantity;
  const editedParts = editedPart.sale
    ? replaceSoldPart(parts, editedPart, createId)
    : replaceUnsoldPart(
        parts,
        { ...editedPart, quantity },
        editedPart.quantity - quantity,
        createId,
      );
  const { purchasePrice, purchaseDate, source } = editedPart;
  return editedParts.map((part) => ({ ...part, purchasePrice, purchaseDate, source }));
}

/** A change of the price paid, purchase date or source applies to every part. */
export function editParts(
  parts: OwnedItem[],
  edits: OwnedItemEdit[],
  createId: CreateId,
): OwnedItem[] {
  return mergeParts(edits.reduce((current, edit) => applyEdit(current, edit, createId), parts));
}

/** Sells copies of the part `id`, or replaces the sale that it already has. */
export function sellCopies(
  parts: OwnedItem[],
  id: string,
  soldCopies: SoldCopies,
  createId: CreateId,
): OwnedItem[] {
  const part = getPart(parts, id);
  const soldPart = { ...part, ...soldCopies };
  if (part.sale) return replaceSoldPart(parts, soldPart, createId);
  assertSoldQuantity(parts, part, soldPart.quantity);
  return replaceUnsoldPart(parts, soldPart, part.quantity - soldPart.quantity, createId);
}

export function revertSale(parts: OwnedItem[], id: string): OwnedItem[] {
  const otherParts = parts.filter((part) => part.id !== id);
  return mergeParts([...otherParts, { ...getPart(parts, id), sale: null }]);
}

/** The latest possible purchase date, or null if no part is sold. */
export function findFirstSaleDate(parts: OwnedItem[]): CalendarDate | null {
  return parts.flatMap(({ sale }) => sale?.date ?? []).sort()[0] ?? null;
}

export function countOtherCopies(parts: OwnedItem[], id: string): number {
  return sumQuantities(parts.filter((part) => part.id !== id));
}
