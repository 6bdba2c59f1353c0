import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '@/components/ui/AmountField';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useTextBinding } from '@/features/forms/hooks/useTextBinding';
import { feePercentSchema } from '@/features/forms/schemas/feePercentSchema';
import { useRuntime } from '@/runtime/context';
import { saveSettings } from '@/runtime/saveSettings';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import type { DealControl } from '../schemas/dealSchema';

/** The extra costs, and the selling fee, which is stored whenever it is valid. */
export function CostFields({ control }: { control: DealControl }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const extraCostsProps = useTextBinding({ control, name: 'extraCosts' });
  const feeProps = useTextBinding({ control, name: 'feePercent' });
  const runtime = useRuntime();

  function handleFeeChange(text: string): void {
    feeProps.onChangeText(text);
    const { data: sellingFeePercent } = feePercentSchema.safeParse(text);
    if (sellingFeePercent === undefined) return;
    // Not through useCommand, which would drop a keystroke made while the last one is being saved.
    saveSettings(runtime, { sellingFeePercent }).catch(() =>
      showToast({ message: t('terms.saveFailed') }),
    );
  }

  return (
    <View style={[styles.fields, !isCompact && styles.inline]}>
      <View style={!isCompact && styles.column}>
        <AmountField
          label={t('profitCheck.extraCosts')}
          hint={t('profitCheck.extraCostsHint')}
          placeholder="0.00"
          currency={currency}
          {...extraCostsProps}
        />
      </View>
      <View style={!isCompact && styles.column}>
        <TextField
          label={t('profitCheck.sellingFee')}
          hint={t('profitCheck.sellingFeeHint')}
          placeholder="0"
          inputMode="decimal"
          suffix={
            <Typography variant="bodyStrong" tone="secondary" style={styles.unit}>
              %
            </Typography>
          }
          {...feeProps}
          onChangeText={handleFeeChange}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.md },
  inline: { flexDirection: 'row' },
  column: { flex: 1 },
  unit: { paddingRight: spacing.lg },
}));
