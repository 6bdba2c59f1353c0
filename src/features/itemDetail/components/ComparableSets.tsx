import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import { getUnitPrice } from '@/domain/catalog/prices';
import { getReliableValuation } from '@/domain/valuation/confidence';
import { getTwoYearChange } from '@/domain/valuation/twoYearChange';
import { TierBadge } from '@/features/analyst/components/TierBadge';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useCatalogSets } from '@/features/catalog/hooks/useCatalogSets';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone, useTheme } from '@/theme';

type Props = { setNumbers: string[]; priceType: PriceType };

/** Shows each set's change over two years if all have one, and otherwise each set's price. */
export function ComparableSets({ setNumbers, priceType }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const { data: sets = [] } = useCatalogSets(setNumbers);
  const { data: histories, isPending } = usePriceHistories(setNumbers);
  if (sets.length === 0 || isPending) return null;

  const entries = sets.map((set) => ({
    set,
    change: getTwoYearChange(set, histories?.get(set.refId), priceType, today),
  }));
  const hasChanges = entries.every(({ change }) => change !== null);
  return (
    <View style={styles.section}>
      <Typography variant="footnote" tone="secondary">
        {t(`catalog.prediction.comparables.${hasChanges ? 'changes' : 'prices'}`)}
      </Typography>
      <View style={styles.row}>
        {entries.map(({ set, change }) => (
          <ComparableTile
            key={set.refId}
            set={set}
            priceType={priceType}
            change={hasChanges ? change : null}
          />
        ))}
      </View>
    </View>
  );
}

type TileProps = { set: CatalogSet; priceType: PriceType; change: number | null };

function ComparableTile({ set, priceType, change }: TileProps): ReactElement {
  const styles = useStyles();
  const { radii } = useTheme();
  const isCompact = useIsCompact();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const valuation = useAnalystAccess() === 'enabled' ? getReliableValuation(set) : null;
  const price = getUnitPrice(set, priceType, exchange);
  const marketAmount =
    price && !price.isEstimated && formatMoney(price.cents, exchange.currency, { isRounded: true });

  return (
    <Touchable onPress={() => router.push(getItemPath(set))} style={styles.tile}>
      <View style={[styles.chip, !isCompact && styles.inlineChip]}>
        <CatalogPicture item={set} size={42} radius={radii.small} isFrameless />
        <Typography
          variant="captionStrong"
          tone={change === null ? 'primary' : getChangeTone(Math.round(change))}
        >
          {change === null ? marketAmount : formatPercentChange(change, 0)}
        </Typography>
      </View>
      {valuation && <TierBadge tier={valuation.tier} size="small" />}
      <Typography variant="micro" align="center" numberOfLines={2}>
        {set.name}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, isDark }) => ({
  section: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: 5 },
  inlineChip: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.thumbnail,
    backgroundColor: isDark ? colors.surfaceMuted : colors.background,
  },
}));
