import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewOwnedItem } from '@/domain/collection/ownedItem';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { FormFallback } from '@/features/forms/components/FormFallback';
import { addItemParamsSchema } from '@/features/forms/schemas/addItemParamsSchema';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { OwnedItemForm } from './OwnedItemForm';
import { useAddedToast } from '../hooks/useAddedToast';
import { addOwnedItems } from '../services/addOwnedItems';

const DEFAULT_CONDITIONS = { set: 'sealed', minifig: 'opened' } as const;

export function AddOwnedItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { kind, refId, priceCents, condition, source } =
    addItemParamsSchema.parse(useLocalSearchParams());
  const query = useCatalogItem(kind, refId);
  const { currency } = useExchange();
  const today = useToday();
  const showAddedToast = useAddedToast();
  const title = t('collection.itemForm.addTitle');
  const catalogItem = query.data;
  if (!catalogItem) return <FormFallback title={title} query={query} subject="catalog" />;

  const initialItem: NewOwnedItem = {
    kind,
    refId: catalogItem.refId,
    quantity: 1,
    purchasePrice: priceCents === null ? null : { cents: priceCents, currency },
    purchaseDate: today,
    condition: condition ?? DEFAULT_CONDITIONS[kind],
    source,
    notes: '',
    location: '',
    ownValue: null,
  };
  return (
    <OwnedItemForm
      title={title}
      holding={{
        catalogItem,
        ownedItem: { ...initialItem, id: '', purchaseId: '', createdAt: '', sale: null },
        parts: [],
      }}
      isNew
      saveDetails={(runtime, details) => addOwnedItems(runtime, [{ ...initialItem, ...details }])}
      onSaved={(fulfilledItems) =>
        showAddedToast(t('collection.itemForm.added', { name: catalogItem.name }), fulfilledItems)
      }
    />
  );
}
