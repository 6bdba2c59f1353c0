import type { ReactElement } from 'react';
import { type UseFormSetValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRetailAmount } from '@/domain/collection/pricePaid';
import { countOtherCopies } from '@/domain/collection/purchaseParts';
import { AmountShortcut } from '@/features/forms/components/AmountShortcut';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { useExchange } from '@/runtime/useExchange';

import type { HoldingSnapshot } from '../hooks/useHoldingSnapshot';
import type { OwnedItemControl, OwnedItemFields } from '../schemas/ownedItemSchema';

type Props = {
  control: OwnedItemControl;
  setValue: UseFormSetValue<OwnedItemFields>;
  holding: HoldingSnapshot;
};

export function PricePaidField({ control, setValue, holding }: Props): ReactElement {
  const { t } = useTranslation();
  const { fxTable } = useExchange();
  const currency = useWatch({ control, name: 'currency' });
  const otherCount = countOtherCopies(holding.parts, holding.ownedItem.id);
  const retailAmount = getRetailAmount(holding.catalogItem, { currency, fxTable });
  return (
    <View>
      <FormAmountField
        control={control}
        name="price"
        currencyName="currency"
        label={t('collection.itemForm.price')}
        hint={
          otherCount > 0
            ? t('collection.itemForm.sharedPriceHint', { count: otherCount })
            : t('collection.itemForm.priceHint')
        }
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
