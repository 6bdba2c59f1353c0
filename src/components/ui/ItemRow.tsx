import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone } from '@/theme';

import { CardSegment, type SegmentPosition } from './CardSegment';
import { OptionalTouchable, type OptionalTouchableProps } from './OptionalTouchable';
import { getSwipeAccessibilityProps, SwipeActions, type SwipeAction } from './SwipeActions';
import { Typography } from './Typography';
import { useIsCompact } from './useIsCompact';

type Props = SegmentPosition &
  Omit<OptionalTouchableProps, 'style' | 'children'> & {
    thumbnail?: ReactNode;
    title: string;
    subtitle?: string;
    /** A third line, such as badges or a target price. */
    extra?: ReactNode;
    /** Sits before the value and is dropped when space is short, such as a sparkline. */
    decoration?: ReactNode;
    value?: string;
    valueTone?: Tone;
    change?: string;
    changeTone?: Tone;
    /** Makes the amounts a link of their own, for a `change` such as "Add price paid". */
    onPressChange?: () => void;
    /** Sits after the value, such as a badge or a check mark. */
    trailing?: ReactNode;
    swipeActions?: SwipeAction[];
  };

/** A set or minifigure in a list. Adjacent rows form one card through `isFirst` and `isLast`. */
export function ItemRow({
  thumbnail,
  title,
  subtitle,
  extra,
  decoration,
  value,
  valueTone,
  change,
  changeTone = 'secondary',
  onPressChange,
  trailing,
  swipeActions,
  isFirst,
  isLast,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();

  const amounts = !!(value || change) && (
    <OptionalTouchable
      onPress={onPressChange}
      accessibilityRole={onPressChange && 'link'}
      hitSlop={12}
      style={
        isCompact ? styles.inlineAmounts : [styles.amounts, !!decoration && styles.alignedAmounts]
      }
    >
      {!!value && (
        <Typography variant="bodyStrong" tone={valueTone} tabular>
          {value}
        </Typography>
      )}
      {!!change && (
        <Typography variant="captionStrong" tone={changeTone} tabular>
          {change}
        </Typography>
      )}
    </OptionalTouchable>
  );

  const row = (
    <OptionalTouchable
      {...(swipeActions && getSwipeAccessibilityProps(swipeActions))}
      {...touchableProps}
      style={styles.row}
    >
      {thumbnail}
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
        {isCompact && amounts}
        {extra ? <View style={styles.extra}>{extra}</View> : null}
      </View>
      {!isCompact && decoration}
      {!isCompact && amounts}
      {trailing}
    </OptionalTouchable>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {swipeActions ? (
        <SwipeActions actions={swipeActions} recyclingKey={`${title} ${subtitle}`}>
          {row}
        </SwipeActions>
      ) : (
        row
      )}
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 1 },
  extra: { top: 2, gap: 2 },
  amounts: { maxWidth: '45%', alignItems: 'flex-end', gap: 1 },
  // Fits an amount of four digits, so that the decorations of adjacent rows line up.
  alignedAmounts: { minWidth: 76 },
  inlineAmounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
