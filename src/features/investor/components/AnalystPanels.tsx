import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { PriceType } from '@/domain/catalog/catalog';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { saveSettings } from '@/runtime/saveSettings';

import { ForecastCard } from './ForecastCard';
import { SourcePriceCard } from './SourcePriceCard';
import { useInvestorContent, type InvestorSubject } from '../hooks/useInvestorContent';

type Props = InvestorSubject & { priceType: PriceType };

/** An investor's forecast and source table. A collector gets `InvestorOffer` instead. */
export function AnalystPanels({ priceType, ...subject }: Props): ReactElement | null {
  const { t } = useTranslation();
  const access = useAnalystAccess();
  const saveCommand = useCommand(saveSettings);
  const { valuation, isEmpty } = useInvestorContent(subject);
  const { item } = subject;

  if (access === 'enabled') {
    return (
      <>
        {item.kind === 'set' && valuation && (
          <ForecastCard set={item} valuation={valuation} priceType={priceType} />
        )}
        <SourcePriceCard {...subject} />
      </>
    );
  }
  if (access === 'locked' || isEmpty) return null;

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
