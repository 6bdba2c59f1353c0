import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import type { DailyChange } from '@/domain/portfolio/dailyChange';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { PortfolioChart } from '@/features/portfolio/components/PortfolioChart';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import { DailyChangeBadge } from './DailyChangeBadge';
import { PortfolioStats } from './PortfolioStats';

export function PortfolioCard({
  portfolio,
  change,
}: {
  portfolio: Portfolio;
  change: DailyChange;
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { totals } = portfolio;
  const value = formatMoney(totals.valueCents, currency);
  const hasItems = totals.copyCount > 0;

  return (
    <ValueCard>
      <View style={styles.headline}>
        <View accessible accessibilityLabel={`${t('today.value.title')} ${value}`}>
          <Typography variant="label" tone="secondary">
            {t('today.value.title')}
          </Typography>
          <LargeAmount amount={value} />
        </View>
        {hasItems && <DailyChangeBadge change={change} currency={currency} />}
      </View>
      {hasItems && <PortfolioChart currency={currency} />}
      {hasItems && <PortfolioStats portfolio={portfolio} currency={currency} />}
    </ValueCard>
  );
}

const styles = StyleSheet.create({ headline: { gap: 4 } });
