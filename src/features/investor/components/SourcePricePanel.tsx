import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogItem } from '@/domain/catalog';

import { AnalystGate } from './AnalystGate';
import { SourcePriceCard } from './SourcePriceCard';

export function SourcePricePanel({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalystGate
      title={t('investor.sources.title')}
      message={t('investor.sources.locked')}
      preview="table"
    >
      <SourcePriceCard item={item} />
    </AnalystGate>
  );
}
