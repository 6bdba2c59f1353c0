import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice, isLivePrice } from '@/domain/catalog/prices';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatDate, formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone } from '@/theme';

/** The price against retail, the 90-day trend and the confidence behind a verdict. */
export function VerdictMetrics({ set }: { set: CatalogSet }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const retailCents = getRetailPrice(set, exchange);
  const trend = set.valuation?.trend90 ?? null;
  const confidence = set.valuation?.confidence ?? 0;

  function getPriceStat(): Stat {
    const price = getUnitPrice(set, 'new', exchange);
    const value = price && formatMoney(price.cents, exchange.currency);
    if (!price?.date || isLivePrice(price, today)) {
      return { label: formatPriceStatus(price, today), value };
    }
    // A third of the sheet is too narrow for the label and its date on one line.
    return { label: t('scanner.verdict.lastPrice'), value, caption: formatDate(price.date) };
  }

  const stats: Stat[] = [
    getPriceStat(),
    {
      label: t('terms.retail'),
      value: retailCents === null ? null : formatMoney(retailCents, exchange.currency),
    },
    {
      label: t('scanner.verdict.trend'),
      value: trend === null ? null : formatPercentChange(trend),
      tone: getChangeTone(trend),
    },
  ];

  return (
    <>
      <Card variant="outlined" style={styles.stats}>
        <StatRow stats={stats} />
      </Card>
      <View style={styles.confidence}>
        <Typography variant="caption" tone="secondary">
          {t('scanner.verdict.confidence')}
        </Typography>
        <ProgressBar
          progress={confidence / 100}
          accessibilityLabel={t('scanner.verdict.confidence')}
          style={styles.bar}
        />
        <Typography variant="captionStrong">{confidence}</Typography>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stats: { paddingVertical: spacing.md },
  confidence: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { flex: 1 },
}));
