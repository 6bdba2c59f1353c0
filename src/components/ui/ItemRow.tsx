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
    /** A third line, such as badges. */
    extra?: ReactNode;
    value?: string;
    valueTone?: Tone;
    change?: string;
    changeTone?: Tone;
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
  value,
  valueTone,
  change,
  changeTone = 'secondary',
  trailing,
  swipeActions,
  isFirst,
  isLast,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();

  const amounts = !!(value || change) && (
    <View style={isCompact ? styles.inlineAmounts : styles.amounts}>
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
    </View>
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
  inlineAmounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
