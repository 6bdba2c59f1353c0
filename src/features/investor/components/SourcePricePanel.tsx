import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalystGate } from '@/features/analyst/components/AnalystGate';

import { SourcePriceCard } from './SourcePriceCard';

export function SourcePricePanel(cardProps: ComponentProps<typeof SourcePriceCard>): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalystGate
      title={t('investor.sources.title')}
      message={t('investor.sources.locked')}
      rowLabels={Object.values(t('investor.sources.name', { returnObjects: true }))}
    >
      <SourcePriceCard {...cardProps} />
    </AnalystGate>
  );
}
