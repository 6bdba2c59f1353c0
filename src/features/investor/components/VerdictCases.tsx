import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { FORECAST_CASES, getPredictionRange } from '@/domain/valuation/forecast';
import { TierBadge } from '@/features/analyst/components/TierBadge';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useUnlockAction } from '@/features/analyst/hooks/useUnlockAction';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { CoverageNote } from './CoverageNote';
import { formatRange } from '../investorLabels';

/** The low, expected and high new price in two years. The locked state is one line, to fit the sheet. */
export function VerdictCases({ set }: { set: CatalogSet }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const access = useAnalystAccess();
  const unlockAction = useUnlockAction();
  const range = getPredictionRange(set, 'new', exchange);
  if (!range || !set.valuation || access === 'disabled') return null;
  if (access === 'locked') {
    return (
      <Banner
        variant="locked"
        message={t('investor.cases.verdictLocked')}
        onPress={unlockAction.onPress}
      />
    );
  }

  const rangeLabels = formatRange(range, exchange.currency);
  return (
    <Card variant="outlined" style={styles.card}>
      <SectionHeader
        variant="card"
        title={t('investor.cases.verdictTitle')}
        trailing={<TierBadge tier={set.valuation.tier} size="small" />}
      />
      <StatRow
        stats={FORECAST_CASES.map((forecastCase) => ({
          label: t(`investor.cases.${forecastCase}`),
          value: rangeLabels[forecastCase],
        }))}
      />
      <CoverageNote set={set} priceType="new" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
}));
