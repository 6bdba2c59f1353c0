import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { CURRENCIES, type Currency } from '@/domain/money/money';
import { getCurrencySymbol } from '@/i18n/format';

type Props = {
  visible: boolean;
  value: Currency;
  onSelect: (currency: Currency) => void;
  onClose: () => void;
};

export function CurrencySheet(sheetProps: Props): ReactElement {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency,
    label: t(`terms.currency.${currency}`),
    description: `${currency} · ${getCurrencySymbol(currency)}`,
  }));
  return <OptionSheet title={t('forms.currency')} options={options} {...sheetProps} />;
}
