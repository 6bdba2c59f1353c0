import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { OptionalTouchable } from './OptionalTouchable';
import { TextField, type LabeledInputProps } from './TextField';
import { Typography } from './Typography';

type Props = Omit<LabeledInputProps, 'prefix' | 'suffix'> & {
  /** The currency code, shown after the amount. */
  currency: string;
  onPressCurrency?: () => void;
};

/** Holds the amount as typed; the form's schema parses it. */
export function AmountField({ currency, onPressCurrency, ...fieldProps }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      {...fieldProps}
      suffix={
        <OptionalTouchable
          accessibilityLabel={onPressCurrency && t('common.changeCurrency', { currency })}
          onPress={onPressCurrency}
          style={styles.currency}
        >
          <Typography variant="bodyStrong" tone={onPressCurrency ? 'accent' : 'secondary'}>
            {currency}
          </Typography>
          {onPressCurrency && <Icon icon={ChevronDown} tone="accent" size={16} />}
        </OptionalTouchable>
      }
    />
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  currency: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
