import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { ValueCard } from '@/components/ui/ValueCard';
import type { ChangedPortfolio } from '@/features/portfolio/hooks/useValueChange';
import { formatMoney } from '@/i18n/format';
import { useHasCatalog } from '@/runtime/useSyncState';
import { createStyles } from '@/theme';

import { PortfolioStats } from './PortfolioStats';
import { ValueHeadline } from './ValueHeadline';
import { ValueTrend } from './ValueTrend';

export function PortfolioCard({ data }: { data: ChangedPortfolio }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasCatalog = useHasCatalog();
  const { portfolio, change, exchange } = data;
  const { valueCents, copyCount, unpricedCount } = portfolio.totals;

  return (
    <ValueCard style={styles.card}>
      {hasCatalog && unpricedCount < copyCount ? (
        <>
          <ValueHeadline value={formatMoney(valueCents, exchange.currency)} change={change} />
          <ValueTrend data={data} />
        </>
      ) : (
        <ValueHeadline value={t(hasCatalog ? 'terms.noPrice' : 'today.value.awaitingPrices')} />
      )}
      <Divider />
      <PortfolioStats portfolio={portfolio} />
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.lg, paddingBottom: spacing.md },
}));
