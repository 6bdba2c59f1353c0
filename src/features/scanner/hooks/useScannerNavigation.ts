import type { ItemRef } from '@/domain/catalog/catalog';
import { type AddItemDefaults, getAddItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { dismissResult } from '../scannerStore';

interface ScannerNavigation {
  openAddForm: (item: ItemRef, defaults?: AddItemDefaults) => void;
  openManualSearch: () => void;
}

/** Closes the result sheet before navigating, so that the user returns to an active scanner. */
export function useScannerNavigation(): ScannerNavigation {
  const router = useGuardedRouter();
  return {
    openAddForm: (item, defaults) => {
      dismissResult();
      router.push(getAddItemHref(item, defaults));
    },
    openManualSearch: () => {
      dismissResult();
      router.push('/scan/search');
    },
  };
}
