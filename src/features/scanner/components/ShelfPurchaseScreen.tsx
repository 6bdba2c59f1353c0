import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogSets } from '@/features/catalog/hooks/useCatalogSets';
import { FormFallback } from '@/features/forms/components/FormFallback';

import { ShelfPurchaseForm } from './ShelfPurchaseForm';

export function ShelfPurchaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { setNumbers = '' } = useLocalSearchParams();
  const query = useCatalogSets([...new Set(String(setNumbers).split(','))]);

  if (query.data?.length) return <ShelfPurchaseForm sets={query.data} />;
  return (
    <FormFallback
      title={t('scanner.shelf.formTitle')}
      query={{ ...query, data: query.isSuccess ? null : undefined }}
      subject="catalog"
    />
  );
}
