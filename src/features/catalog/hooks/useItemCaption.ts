import { useTranslation } from 'react-i18next';

import type { ItemRef, ItemSummary } from '@/domain/catalog/catalog';
import { useHasCatalog } from '@/runtime/useSyncState';

import { getItemCaption } from '../itemLabels';

/** Why a record has no catalog entry: the catalog lacks it, or is still to be downloaded. */
export function useMissingItemLabel(): string {
  const { t } = useTranslation();
  const hasCatalog = useHasCatalog();
  return t(hasCatalog ? 'forms.notInCatalog' : 'forms.awaitingCatalog');
}

/** As `getItemCaption`, for an item that may be a bare reference. */
export function useItemCaption(item: ItemSummary | ItemRef): string {
  const missingItemLabel = useMissingItemLabel();
  return 'name' in item ? getItemCaption(item) : missingItemLabel;
}
