import { router } from 'expo-router';

import type { ItemRef } from '@/domain/catalog';
import { type AddItemDefaults, getAddItemHref } from '@/features/navigation/routes';

import { dismissResult } from './scannerStore';

/** Closes the sheet first, so that the user returns to a scanner that is ready for the next item. */
export function openAddForm(item: ItemRef, defaults?: AddItemDefaults): void {
  dismissResult();
  router.push(getAddItemHref(item, defaults));
}

export function openManualSearch(): void {
  dismissResult();
  router.push('/scan/search');
}
