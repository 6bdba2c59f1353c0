import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFallback } from '@/features/forms/components/FormFallback';

import { SaleForm } from './SaleForm';
import { useHoldingSnapshot } from '../hooks/useHoldingSnapshot';

export function SellItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHoldingSnapshot(id);
  if (!query.data) return <FormFallback title={t('collection.markSold')} query={query} />;
  return <SaleForm holding={query.data} />;
}
