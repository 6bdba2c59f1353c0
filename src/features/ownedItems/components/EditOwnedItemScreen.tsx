import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { FormFallback } from '@/features/forms/components/FormFallback';

import { OwnedItemForm } from './OwnedItemForm';
import { useHoldingSnapshot } from '../hooks/useHoldingSnapshot';
import { editOwnedItems } from '../services/editOwnedItems';

export function EditOwnedItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHoldingSnapshot(id);
  const title = t('collection.itemForm.editTitle');
  if (!query.data) return <FormFallback title={title} query={query} />;
  return (
    <OwnedItemForm
      title={title}
      holding={query.data}
      saveDetails={(runtime, details) => editOwnedItems(runtime, [{ id, ...details }])}
      onSaved={() => showToast({ message: t('collection.itemForm.saved') })}
    />
  );
}
