import type { ReactElement } from 'react';
import { type UseFormSetValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemSummary } from '@/domain/catalog/catalog';
import { getRetailAmount } from '@/domain/collection/pricePaid';
import { AmountShortcut } from '@/features/forms/components/AmountShortcut';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { useExchange } from '@/runtime/useExchange';

import type { OwnedItemControl, OwnedItemFields } from '../schemas/ownedItemSchema';

type Props = {
  control: OwnedItemControl;
  setValue: UseFormSetValue<OwnedItemFields>;
  catalogItem: ItemSummary | null;
};

export function PricePaidField({ control, setValue, catalogItem }: Props): ReactElement {
  const { t } = useTranslation();
  const { fxTable } = useExchange();
  const currency = useWatch({ control, name: 'currency' });
  const retailAmount = getRetailAmount(catalogItem, { currency, fxTable });
  return (
    <View>
      <FormAmountField
        control={control}
        name="price"
        currencyName="currency"
        label={t('collection.itemForm.price')}
        hint={t('collection.itemForm.priceHint')}
        placeholder={t('common.unknown')}
      />
      {retailAmount && (
        <AmountShortcut
          label={t('collection.paidRetail')}
          amount={retailAmount}
          onSelect={(text) => setValue('price', text, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </View>
  );
}
