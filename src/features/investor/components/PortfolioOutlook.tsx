import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalystGate } from '@/features/analyst/components/AnalystGate';

import { OutlookCard } from './OutlookCard';

export function PortfolioOutlook(): ReactElement {
  const { t } = useTranslation();
  return (
    <AnalystGate title={t('investor.outlook.title')} message={t('investor.outlook.locked')}>
      <OutlookCard />
    </AnalystGate>
  );
}
