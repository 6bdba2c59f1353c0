import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { getSignedAmount } from '@/components/ui/getSignedAmount';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { getAnnualReturn } from '@/domain/portfolio/annualReturn';
import type { RealisedProfit } from '@/domain/portfolio/insights';
import { hasKnownProfit, type Portfolio } from '@/domain/portfolio/portfolio';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

type Props = { portfolio: Portfolio; realisedProfit: RealisedProfit };

export function AnnualReturnCard({ portfolio, realisedProfit }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { holdings, unsoldHoldings, totals } = portfolio;
  const annualReturn = useMemo(() => getAnnualReturn(holdings, today), [holdings, today]);

  const unrealisedCents = unsoldHoldings.some(hasKnownProfit) ? totals.profitCents : null;
  const realisedCents = realisedProfit.years.length > 0 ? realisedProfit.totals.profitCents : null;

  return (
    <ValueCard>
      <View accessible style={styles.headline}>
        <Typography variant="label" tone="secondary">
          {t('insights.annualReturn.title')}
        </Typography>
        {annualReturn.status === 'known' ? (
          <>
            <LargeAmount amount={formatPercentChange(annualReturn.percent)} />
            <Typography variant="footnote" tone="secondary">
              {t('insights.annualReturn.method')}{' '}
              {annualReturn.excludedCopyCount > 0 &&
                t('insights.annualReturn.excluded', { count: annualReturn.excludedCopyCount })}
            </Typography>
          </>
        ) : (
          <>
            <Typography variant="title">
              {t(`insights.annualReturn.${annualReturn.status}.title`)}
            </Typography>
            <Typography variant="footnote" tone="secondary">
              {t(`insights.annualReturn.${annualReturn.status}.message`)}
            </Typography>
          </>
        )}
      </View>
      <Divider />
      <StatRow
        stats={[
          { label: t('insights.unrealisedProfit'), ...getSignedAmount(unrealisedCents, currency) },
          { label: t('insights.realisedProfit'), ...getSignedAmount(realisedCents, currency) },
        ]}
      />
    </ValueCard>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 } });
