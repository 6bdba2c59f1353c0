import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { announceMessage } from './announcements';
import { IconButton } from './IconButton';
import { TextField, type LabeledInputProps } from './TextField';

const MIN_QUANTITY = 1;

type Props = Omit<LabeledInputProps, 'prefix' | 'suffix'> & {
  /** The quantity as typed; the form's schema validates it. */
  value: string;
  onChangeText: (text: string) => void;
  max: number;
};

export function QuantityStepper({ max, ...fieldProps }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const quantity = Number.parseInt(fieldProps.value, 10) || 0;

  function stepQuantity(step: number): void {
    const text = String(Math.min(max, Math.max(MIN_QUANTITY, quantity + step)));
    fieldProps.onChangeText(text);
    playHaptic('selection');
    announceMessage(text);
  }

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      {...fieldProps}
      style={styles.input}
      prefix={
        <IconButton
          icon={Minus}
          label={t('common.decrease')}
          variant="plain"
          tone="accent"
          disabled={quantity <= MIN_QUANTITY}
          onPress={() => stepQuantity(-1)}
        />
      }
      suffix={
        <IconButton
          icon={Plus}
          label={t('common.increase')}
          variant="plain"
          tone="accent"
          disabled={quantity >= max}
          onPress={() => stepQuantity(1)}
        />
      }
    />
  );
}

const useStyles = createStyles(({ text }) => ({
  input: {
    textAlign: 'center',
    fontFamily: text.heading.fontFamily,
    fontSize: text.heading.fontSize,
  },
}));
