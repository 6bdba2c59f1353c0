import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { Typography } from '@/components/ui/Typography';
import type { PriceType } from '@/domain/catalog/catalog';
import { getUnitPrice } from '@/domain/catalog/prices';
import { sortByValue } from '@/domain/catalog/sortByValue';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { formatCount, formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { MinifigTile } from './MinifigTile';
import { useSetMinifigs } from '../hooks/useSetMinifigs';

type Props = { setNumber: string; priceType: PriceType };

/** The minifigures of a set in one scrolling row, the most valuable first. */
export function SetMinifigs({ setNumber, priceType }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const { data = [], isError, refetch } = useSetMinifigs(setNumber);
  if (data.length === 0) return isError ? <ReadFailureBanner onRetry={refetch} /> : null;

  const entries = data.map((entry) => ({
    ...entry,
    price: getUnitPrice(entry.minifig, priceType, exchange),
  }));

  function formatSummary(): string {
    const count = sumQuantities(entries);
    const pricedCount = sumQuantities(entries.filter(({ price }) => price));
    if (pricedCount === 0) return formatCount(count);
    const cents = entries.reduce(
      (sum, { price, quantity }) => sum + (price?.cents ?? 0) * quantity,
      0,
    );
    return t(`catalog.minifigs.${pricedCount === count ? 'allPriced' : 'somePriced'}`, {
      count,
      pricedCount,
      amount: formatMoney(cents, exchange.currency),
    });
  }

  return (
    <View>
      <Typography variant="heading" accessibilityRole="header">
        {t('catalog.minifigs.title')}
        <Typography variant="caption" tone="secondary">{` · ${formatSummary()}`}</Typography>
      </Typography>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {sortByValue(entries, ({ price }) => price?.cents ?? null, 'descending').map((entry) => (
          <MinifigTile key={entry.minifig.refId} {...entry} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.sm },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
