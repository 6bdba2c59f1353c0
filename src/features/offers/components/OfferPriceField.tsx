import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Chip } from '@/components/ui/Chip';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice } from '@/domain/catalog/prices';
import { applyDiscount, type Cents, parseAmount, toAmountText } from '@/domain/money/money';
import { useExchange } from '@/runtime/useExchange';
import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { useFourColumnStyle } from '../hooks/useFourColumnStyle';

const DISCOUNT_PERCENTS = [0, 10, 20, 30];

type Props = Pick<InputBoxProps, 'ref' | 'onBlur'> & {
  set: CatalogSet;
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
};

/** The price asked for `set`: typed, or one tap on a discount from its retail price. */
export function OfferPriceField({ set, label, error, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const columnStyle = useFourColumnStyle();
  const retailCents = getRetailPrice(set, exchange);
  useAnnouncement(error && `${label}: ${error}`);

  function renderChip(percent: number, priceCents: Cents): ReactElement {
    const isSelected = priceCents === parseAmount(inputProps.value);
    function togglePrice(): void {
      playHaptic('selection');
      Keyboard.dismiss();
      inputProps.onChangeText(isSelected ? '' : toAmountText(priceCents));
    }
    return (
      <View key={percent} style={[styles.chip, columnStyle]}>
        <Chip
          label={percent === 0 ? t('terms.retail') : t('offers.discount', { percent })}
          accessibilityLabel={percent === 0 ? undefined : t('offers.discountLabel', { percent })}
          isSelected={isSelected}
          onPress={togglePrice}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <InputBox
        accessibilityLabel={label}
        inputMode="decimal"
        placeholder="0.00"
        autoCorrect={false}
        selectTextOnFocus
        {...inputProps}
        isInvalid={!!error}
        style={[styles.input, inputProps.value !== '' && styles.filledInput]}
        prefix={
          <Typography tone="secondary" style={styles.label}>
            {label}
          </Typography>
        }
        suffix={
          <Typography variant="label" tone="secondary" style={styles.currency}>
            {exchange.currency}
          </Typography>
        }
      />
      {!!error && (
        <Typography variant="label" tone="loss" accessibilityRole="alert">
          {error}
        </Typography>
      )}
      {!!retailCents && (
        <View style={styles.chips}>
          {DISCOUNT_PERCENTS.map((percent) =>
            renderChip(percent, applyDiscount(retailCents, percent)),
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, text }) => ({
  field: { gap: spacing.xs },
  label: { flexShrink: 1, marginLeft: spacing.md },
  input: { paddingRight: 6, textAlign: 'right', fontSize: text.sectionTitle.fontSize },
  filledInput: { fontFamily: text.sectionTitle.fontFamily },
  currency: { marginRight: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -spacing.xs },
  chip: { flexGrow: 1 },
}));
