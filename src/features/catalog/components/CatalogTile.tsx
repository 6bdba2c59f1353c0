import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { OptionalTouchableProps } from '@/components/ui/OptionalTouchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { ItemRef, ItemSummary } from '@/domain/catalog/catalog';
import { formatQuantity } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, MAX_TILE_FONT_SCALE, type Tone } from '@/theme';

import { CatalogPicture } from './CatalogPicture';
import { getItemName } from '../itemLabels';

type Props = Omit<OptionalTouchableProps, 'style' | 'children'> & {
  /** A catalog item, or the bare reference of one that the catalog lacks. */
  item: ItemSummary | ItemRef;
  subtitle?: string;
  value?: string;
  /** `secondary` is for a text in place of an amount, and is set smaller. */
  valueTone?: Tone;
  change?: string;
  changeTone?: Tone;
  /** Puts `change` under `value`, for a grid whose `change` texts fit beside only some values. */
  isChangeLong?: boolean;
  quantity?: number;
  /** Sits in the picture's top left corner: one badge or a check mark. */
  marker?: ReactNode;
  /** A last line, such as the analyst's tier. */
  extra?: ReactNode;
};

/** An item in a grid. It fills its cell, and opens the item's screen unless it has an `onPress`. */
export function CatalogTile({
  item,
  subtitle,
  value,
  valueTone,
  change,
  changeTone = 'secondary',
  isChangeLong = false,
  quantity = 1,
  marker,
  extra,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  const router = useGuardedRouter();
  const isStacked = useIsCompact() || isChangeLong;
  const quantityText = formatQuantity(quantity);
  return (
    <Card
      onPress={() => router.push(getItemPath(item))}
      {...touchableProps}
      style={[styles.tile, touchableProps['aria-checked'] && styles.checked]}
    >
      <View style={styles.picture}>
        <CatalogPicture item={item} size="tile" />
      </View>
      <View style={styles.text}>
        <Typography
          variant="tileTitle"
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          numberOfLines={2}
        >
          {getItemName(item)}
        </Typography>
        {!!subtitle && (
          <Typography
            variant="footnote"
            tone="secondary"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </Typography>
        )}
        <View style={styles.amounts}>
          {!!value && (
            <Typography
              variant={valueTone === 'secondary' ? 'caption' : 'bodyStrong'}
              tone={valueTone}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {value}
            </Typography>
          )}
          {!!change && (
            <Typography
              variant="footnoteStrong"
              tone={changeTone}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              style={isStacked && styles.stackedChange}
            >
              {change}
            </Typography>
          )}
        </View>
        {extra}
      </View>
      <View style={styles.badges}>
        <View style={styles.marker}>{marker}</View>
        {quantityText !== null && <Badge label={quantityText} tone="inverse" size="small" />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  tile: { flexGrow: 1, gap: 0, padding: 6 },
  checked: { boxShadow: `0 0 0 2px ${colors.accent}` },
  picture: { aspectRatio: 5 / 4 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  marker: { flex: 1 },
  text: { flexGrow: 1, gap: 1, padding: 6, paddingTop: spacing.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: 'auto',
    paddingTop: 3,
  },
  stackedChange: { width: '100%' },
}));
