import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { ItemRef, ItemSummary } from '@/domain/catalog/catalog';
import type { Currency } from '@/domain/money/money';
import { getCurrencySymbol } from '@/i18n/format';
import { createStyles } from '@/theme';

import { CatalogPicture } from './CatalogPicture';
import { getItemName } from '../itemLabels';

/** Fits a symbol and `1299.99` at the default text size. */
const FIELD_WIDTH = 100;

type Props = SegmentPosition &
  Omit<InputBoxProps, 'prefix' | 'suffix' | 'isInvalid' | 'style'> & {
    item: ItemSummary | ItemRef;
    caption: string;
    currency: Currency;
    /** A link after the caption that fills the field, such as the retail price. */
    shortcut?: Action;
    error?: string;
  };

/** An item with an inline field for its price paid. Adjacent rows form one card. */
export function PriceEntryRow({
  item,
  caption,
  currency,
  shortcut,
  error,
  isFirst,
  isLast,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const width = FIELD_WIDTH * useWindowDimensions().fontScale;
  const name = getItemName(item);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {!isCompact && <CatalogPicture item={item} size={44} radius={12} />}
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {name}
          </Typography>
          <View style={styles.facts}>
            <Typography variant="caption" tone="secondary" numberOfLines={1}>
              {caption}
            </Typography>
            {shortcut && <TextLink {...shortcut} />}
          </View>
        </View>
        <View style={[styles.field, { width }]}>
          <InputBox
            accessibilityLabel={t('forms.pricePaidFor', { name })}
            accessibilityHint={error}
            inputMode="decimal"
            autoCorrect={false}
            selectTextOnFocus
            {...inputProps}
            isInvalid={!!error}
            style={styles.input}
            prefix={
              <Typography variant="label" tone="secondary" style={styles.symbol}>
                {getCurrencySymbol(currency)}
              </Typography>
            }
          />
        </View>
      </View>
      {!!error && (
        <Typography
          variant="label"
          tone="loss"
          align="right"
          accessibilityRole="alert"
          style={styles.error}
        >
          {error}
        </Typography>
      )}
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing, text, touchTarget }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  field: { maxWidth: '50%' },
  symbol: { marginLeft: spacing.sm },
  input: {
    minHeight: touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    textAlign: 'right',
    fontFamily: text.bodyStrong.fontFamily,
  },
  error: { paddingHorizontal: spacing.md, paddingBottom: 10 },
}));
