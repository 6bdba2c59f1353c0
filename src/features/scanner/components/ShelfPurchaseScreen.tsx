import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFallback } from '@/features/forms/components/FormFallback';

import { ShelfPurchaseForm } from './ShelfPurchaseForm';
import { useShelfSnapshot } from '../hooks/useShelfSets';

export function ShelfPurchaseScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShelfSnapshot();
  const selectedSets = query.data?.filter((shelfSet) => shelfSet.isSelected);

  if (selectedSets?.length) return <ShelfPurchaseForm shelfSets={selectedSets} />;
  return (
    <FormFallback
      title={t('scanner.shelf.formTitle')}
      query={{ ...query, data: query.isSuccess ? null : undefined }}
      subject="catalog"
    />
  );
}
