import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFallback } from './FormFallback';
import { PricesPaidFlow } from './PricesPaidFlow';
import { usePortfolio } from '../hooks/usePortfolio';

export function PricesPaidScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePortfolio();
  if (!query.data) return <FormFallback title={t('collection.pricesPaid.title')} query={query} />;
  return <PricesPaidFlow holdings={query.data.holdings} />;
}
