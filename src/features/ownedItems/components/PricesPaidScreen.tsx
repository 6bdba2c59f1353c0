import { useIsFetching } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFallback } from '@/features/forms/components/FormFallback';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { PricesPaidFlow } from './PricesPaidFlow';

export function PricesPaidScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePortfolio();
  const isReloading = useIsFetching({ queryKey: ['collection'] }) > 0;
  // The flow fixes its queue when it mounts, so it waits for a reload that is in progress.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !isReloading) setIsReady(true);

  if (!isReady || !query.data) {
    return (
      <FormFallback
        title={t('collection.pricesPaid.title')}
        query={{ ...query, data: undefined }}
      />
    );
  }
  return <PricesPaidFlow holdings={query.data.holdings} />;
}
