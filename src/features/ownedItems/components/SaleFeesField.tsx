import type { ReactElement } from 'react';
import { type Control, type UseFormSetValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SoldCopies } from '@/domain/collection/purchaseParts';
import { toAmountText } from '@/domain/money/money';
import { getSellingFee } from '@/domain/valuation/profitCheck';
import { AmountShortcut } from '@/features/forms/components/AmountShortcut';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { amountSchema } from '@/features/forms/schemas/fieldSchemas';
import { useSetting } from '@/runtime/useSetting';

import type { SaleFields } from '../schemas/saleSchema';

type Props = {
  control: Control<SaleFields, unknown, SoldCopies>;
  setValue: UseFormSetValue<SaleFields>;
};

/** The fees of a sale, with a shortcut that applies the remembered selling fee to its price. */
export function SaleFeesField({ control, setValue }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = useSetting('sellingFeePercent');
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const cents = getSellingFee(amountSchema.safeParse(price).data ?? 0, percent);
  return (
    <View>
      <FormAmountField
        control={control}
        name="fees"
        currencyName="currency"
        label={t('collection.saleForm.fees')}
        hint={t('collection.saleForm.feesHint')}
        placeholder={toAmountText(0)}
      />
      {cents > 0 && (
        <AmountShortcut
          label={t('collection.sellingFee.shortcut', { percent })}
          amount={{ cents, currency }}
          onSelect={(text) => setValue('fees', text, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </View>
  );
}
