import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { getSignedAmount } from '@/components/ui/getSignedAmount';
import { InfoButton } from '@/components/ui/InfoButton';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { getAnnualReturn } from '@/domain/portfolio/annualReturn';
import type { RealisedProfit } from '@/domain/portfolio/insights';
import { hasKnownProfit, type Portfolio } from '@/domain/portfolio/portfolio';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

type Props = { portfolio: Portfolio; realisedProfit: RealisedProfit };

/** Shows the annualised return and both profits. The first known metric is the headline. */
export function ReturnCard({ portfolio, realisedProfit }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { holdings, unsoldHoldings, totals } = portfolio;
  const annualReturn = useMemo(() => getAnnualReturn(holdings, today), [holdings, today]);

  const unrealisedCents = unsoldHoldings.some(hasKnownProfit) ? totals.profitCents : null;
  const realisedCents = realisedProfit.years.length > 0 ? realisedProfit.totals.profitCents : null;
  const stats: Stat[] = [
    {
      label: t('insights.annualReturn.title'),
      value: annualReturn.status === 'known' ? formatPercentChange(annualReturn.percent) : null,
    },
    { label: t('insights.unrealisedProfit'), ...getSignedAmount(unrealisedCents, currency) },
    { label: t('insights.realisedProfit'), ...getSignedAmount(realisedCents, currency) },
  ];
  const [headline, ...otherStats] = stats.filter(({ value }) => value !== null);
  if (!headline?.value) return null;

  return (
    <ValueCard>
      <View style={styles.header}>
        <View accessible style={styles.headline}>
          <Typography variant="label" tone="secondary">
            {headline.label}
          </Typography>
          <LargeAmount amount={headline.value} />
          <Typography variant="footnote" tone="secondary">
            {t(`insights.annualReturn.${annualReturn.status}`)}
          </Typography>
        </View>
        {annualReturn.status === 'known' && (
          <InfoButton title={t('insights.annualReturn.sheetTitle')}>
            <Typography tone="secondary">{t('insights.annualReturn.explanation')}</Typography>
            {annualReturn.excludedCopyCount > 0 && (
              <Banner
                message={t('insights.annualReturn.excluded', {
                  count: annualReturn.excludedCopyCount,
                })}
              />
            )}
          </InfoButton>
        )}
      </View>
      {otherStats.length > 0 && (
        <>
          <Divider />
          <StatRow stats={otherStats} />
        </>
      )}
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  headline: { flex: 1, gap: 2 },
});
