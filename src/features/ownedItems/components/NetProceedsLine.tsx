import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import type { Cents } from '@/domain/money/money';
import { getSellingFee } from '@/domain/valuation/profitCheck';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';
import { createStyles } from '@/theme';

import { SellingFeeSheet } from './SellingFeeSheet';

/** The proceeds of a sale at `valueCents`, after the remembered selling fee. */
export function NetProceedsLine({ valueCents }: { valueCents: Cents }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const percent = useSetting('sellingFeePercent');
  const [isEditingFee, setIsEditingFee] = useState(false);
  const amount = formatMoney(valueCents - getSellingFee(valueCents, percent), currency);
  return (
    <View style={styles.line}>
      <Icon icon={HandCoins} tone="secondary" size={17} />
      <Typography variant="label" tone={percent > 0 ? 'primary' : 'secondary'} style={styles.text}>
        {percent > 0
          ? t('collection.sellingFee.proceeds', { amount, percent })
          : t('collection.sellingFee.invitation')}
      </Typography>
      <TextLink
        label={t(percent > 0 ? 'collection.sellingFee.change' : 'collection.sellingFee.set')}
        onPress={() => setIsEditingFee(true)}
      />
      {isEditingFee && <SellingFeeSheet onClose={() => setIsEditingFee(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
