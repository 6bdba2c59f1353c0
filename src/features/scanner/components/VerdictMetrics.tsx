import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Stat } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice, isLivePrice } from '@/domain/catalog/prices';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { useFourColumnStyle } from '@/features/offers/hooks/useFourColumnStyle';
import { formatDate, formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone } from '@/theme';

type Metric = Pick<Stat, 'label' | 'value' | 'tone' | 'caption'> & { unit?: string };

/**
 * The price against retail, the 90-day trend and the confidence behind a verdict. Each column is
 * as wide as its content, because four of `StatRow`'s equal columns do not fit a phone.
 */
export function VerdictMetrics({ set }: { set: CatalogSet }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const isCompact = useIsCompact();
  const columnStyle = useFourColumnStyle();
  const retailCents = getRetailPrice(set, exchange);
  const trend = set.valuation?.trend90 ?? null;

  function getPriceMetric(): Metric {
    const price = getUnitPrice(set, 'new', exchange);
    const value = price && formatMoney(price.cents, exchange.currency);
    if (!price?.date || isLivePrice(price, today)) {
      return { label: formatPriceStatus(price, today), value };
    }
    return { label: t('scanner.verdict.lastPrice'), value, caption: formatDate(price.date) };
  }

  const metrics: Metric[] = [
    getPriceMetric(),
    {
      label: t('terms.retail'),
      value: retailCents === null ? null : formatMoney(retailCents, exchange.currency),
    },
    {
      label: t('scanner.verdict.trend'),
      value: trend === null ? null : formatPercentChange(trend),
      tone: getChangeTone(trend),
    },
    {
      label: t('scanner.verdict.confidence'),
      value: String(set.valuation?.confidence ?? 0),
      unit: t('scanner.verdict.confidenceScale'),
    },
  ];

  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, tone, caption, unit }, index) => (
        <Fragment key={label}>
          {index > 0 && !isCompact && <View style={styles.divider} />}
          <View accessible style={columnStyle}>
            <Typography variant="footnote" tone="secondary">
              {label}
            </Typography>
            <View style={styles.value}>
              <Typography
                variant={isCompact ? 'captionStrong' : 'heading'}
                tone={value === null ? 'secondary' : tone}
                accessibilityLabel={value ?? t('common.unknown')}
              >
                {value ?? '–'}
              </Typography>
              {!!unit && (
                <Typography variant="footnote" tone="secondary">
                  {unit}
                </Typography>
              )}
            </View>
            {!!caption && (
              <Typography variant="footnote" tone="secondary">
                {caption}
              </Typography>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  divider: { width: 1, backgroundColor: colors.border },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));
