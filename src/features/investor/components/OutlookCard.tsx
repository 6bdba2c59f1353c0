import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoButton } from '@/components/ui/InfoButton';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { getOutlook } from '@/domain/valuation/outlook';
import { useOwnedValuations } from '@/features/analyst/hooks/useOwnedValuations';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { getChangeTone } from '@/theme';

import { formatRange } from '../investorLabels';
import { ForecastChart } from './ForecastChart';
import { NoForecastCard } from './NoForecastCard';
import { TierMix } from './TierMix';

/** The host screen shows the portfolio's loading and error states. */
export function OutlookCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { data: portfolio } = usePortfolio();
  const { data: valuations, isError, refetch } = useOwnedValuations();
  const outlook = useMemo(
    () => portfolio && valuations && getOutlook(portfolio, valuations, today),
    [portfolio, valuations, today],
  );
  const title = t('investor.outlook.title');
  if (isError) return <ReadFailureBanner onRetry={() => void refetch()} />;
  if (outlook === undefined) return null;
  if (!outlook) return <NoForecastCard title={title} reason={t('investor.outlook.tooFewSales')} />;

  const { endRange, changePercent, tierShares, unchangedCount } = outlook;
  const { low, high } = formatRange(endRange, currency);

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={title}
        trailing={
          <InfoButton title={t('investor.outlook.sheetTitle')}>
            <Typography tone="secondary">{t('investor.outlook.coverage')}</Typography>
            {unchangedCount > 0 && (
              <Banner message={t('investor.outlook.unchanged', { count: unchangedCount })} />
            )}
          </InfoButton>
        }
      />
      <ForecastChart
        forecast={outlook}
        height={130}
        caption={
          <Typography variant="captionStrong" tone={getChangeTone(changePercent)}>
            {t('investor.outlook.change', { change: formatPercentChange(changePercent) })}
          </Typography>
        }
      />
      <StatRow
        stats={[
          { label: t('investor.cases.low'), value: low },
          { label: t('investor.cases.high'), value: high },
        ]}
      />
      <Typography variant="footnote" tone="secondary">
        {t('investor.disclaimer')}
      </Typography>
      <Divider />
      <TierMix shares={tierShares} />
    </Card>
  );
}
