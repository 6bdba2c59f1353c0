import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Currency } from '@/domain/money/money';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';

type Props = { currency: Currency; onChange: (currency: Currency) => void };

export function CurrencyChip({ currency, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.container}>
      <Chip
        hasDropdown
        label={t('onboarding.chosenCurrency', { name: t(`terms.currency.${currency}`) })}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        visible={isOpen}
        value={currency}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
