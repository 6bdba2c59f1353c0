import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DivergingBar } from '@/components/charts/DivergingBar';
import type { Interval } from '@/components/charts/geometry';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { getPriceType } from '@/domain/collection/ownedItem';
import type { PriceMove } from '@/domain/portfolio/valueChange';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatMoney, formatPercentChange, formatQuantity, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

/** Fits an amount of three digits, so that the bars of adjacent rows line up. */
const AMOUNT_WIDTH = 72;

type Props = SegmentPosition & {
  move: PriceMove;
  /** The lowest and the highest `changeCents` of the list. */
  extent: Interval;
};

export function PriceMoveRow({ move, extent, ...position }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const { item, condition, quantity, changeCents, percent } = move;
  const tone = getChangeTone(changeCents);
  const copies = joinFacts([
    condition !== 'sealed' && t(`terms.condition.${condition}`),
    formatQuantity(quantity),
  ]);

  return (
    <CardSegment {...position}>
      <Touchable onPress={() => router.push(getItemPath(item))} style={styles.row}>
        {!isCompact && <CatalogPicture item={item} />}
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            <Typography variant="bodyStrong">{item.name}</Typography>
            {copies !== '' && (
              <Typography variant="caption" tone="secondary">{` ${copies}`}</Typography>
            )}
          </Typography>
          <DivergingBar value={changeCents} extent={extent} tone={tone} />
          {item.kind === 'set' && (
            <OwnedAnalystLine set={item} priceType={getPriceType(condition)} />
          )}
        </View>
        <View style={[styles.amounts, { minWidth: AMOUNT_WIDTH * fontScale }]}>
          <Typography variant="bodyStrong" tone={tone} tabular>
            {formatMoney(changeCents, currency, { isSigned: true })}
          </Typography>
          <Typography variant="caption" tone="secondary" tabular>
            {formatPercentChange(percent)}
          </Typography>
        </View>
      </Touchable>
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs },
  amounts: { alignItems: 'flex-end' },
}));
