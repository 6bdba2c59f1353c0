import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { rankItemsByValue } from '@/domain/catalog/itemValues';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { findTotalMarker, formatPriceCounts } from '@/features/portfolio/holdingLabels';
import { formatTotalValue } from '@/features/reports/reportLabels';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, ThemeProvider } from '@/theme';

const TOP_SET_COUNT = 3;

/** The whole collection after an import: its value and its most valuable sets. */
export function ResultCard({ portfolio }: { portfolio: Portfolio }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { totals, unsoldHoldings } = portfolio;
  const topSets = useMemo(
    () =>
      rankItemsByValue(unsoldHoldings)
        .filter(({ item }) => item.kind === 'set')
        .slice(0, TOP_SET_COUNT),
    [unsoldHoldings],
  );
  if (totals.copyCount === 0) return null;

  return (
    <ValueCard>
      <View accessible>
        <Typography variant="label" tone="secondary">
          {t('importing.result.value')}
        </Typography>
        <LargeAmount amount={formatTotalValue(totals, currency)} />
        <Typography variant="caption" tone="secondary">
          {joinFacts([
            totals.setCount > 0 && t('terms.setCount', { count: totals.setCount }),
            formatPriceCounts(totals),
          ])}
        </Typography>
      </View>
      {topSets.map(({ item, quantity, valueCents, holdings }) => (
        <View key={item.refId} accessible style={styles.set}>
          {/* The artwork needs a light background to stand out from the card. */}
          <ThemeProvider appearance="light">
            <CatalogPicture item={item} size={56} />
          </ThemeProvider>
          <View style={styles.text}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {item.name}
            </Typography>
            <Typography variant="caption" tone="secondary" tabular>
              {joinFacts([
                formatMoney(valueCents, currency),
                formatQuantity(quantity),
                findTotalMarker(holdings),
              ])}
            </Typography>
          </View>
        </View>
      ))}
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  set: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
}));
