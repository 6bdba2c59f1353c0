import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getReliableValuation } from '@/domain/valuation/confidence';
import { AnalystGate } from '@/features/analyst/components/AnalystGate';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { saveSettings } from '@/runtime/saveSettings';

import { ForecastCard } from './ForecastCard';
import { NoForecastCard } from './NoForecastCard';
import { SourcePricePanel } from './SourcePricePanel';

export function SetAnalystPanels({ set }: { set: CatalogSet }): ReactElement {
  const { t } = useTranslation();
  const access = useAnalystAccess();
  const saveCommand = useCommand(saveSettings);

  if (access === 'disabled') {
    return (
      <Banner
        title={t('investor.analystMode.off')}
        message={t('investor.analystMode.offMessage')}
        action={{
          label: t('investor.analystMode.turnOn'),
          onPress: () => saveCommand.run({ analystMode: true }),
        }}
      />
    );
  }

  const title = t('investor.forecast.title');
  const valuation = getReliableValuation(set);
  // Without a valuation there is no lock, so nobody pays for a forecast that does not exist.
  return (
    <>
      {valuation ? (
        <AnalystGate title={title} message={t('investor.forecast.locked')}>
          <ForecastCard set={set} valuation={valuation} />
        </AnalystGate>
      ) : (
        <NoForecastCard title={title} reason={t('investor.forecast.tooFewSales')} />
      )}
      <SourcePricePanel item={set} />
    </>
  );
}
