import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { LabeledField } from '@/components/ui/LabeledField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { type CatalogItem, type ItemRef, PRICE_TYPES } from '@/domain/catalog/catalog';
import { toAmountText } from '@/domain/money/money';
import type { Wishlist } from '@/domain/wishlists/wishlist';
import type { WishTarget } from '@/domain/wishlists/wishTargets';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { MarketPriceStats } from '@/features/catalog/components/MarketPriceStats';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import type { Runtime } from '@/runtime/runtime';
import { useExchange } from '@/runtime/useExchange';

import { DestinationField } from './DestinationField';
import { TargetField } from './TargetField';
import { createWishSchema } from '../schemas/wishSchema';
import type { WishDetails } from '../services/editWishItems';

type Props = {
  title: string;
  /** A catalog item, or the bare reference of one that the catalog lacks. */
  item: CatalogItem | ItemRef;
  wishlists: Wishlist[];
  /** Those of `wishlists` in which `item` would not be a duplicate. */
  selectableLists: Wishlist[];
  initialValues: WishTarget & { wishlistId: string | null };
  saveDetails: (runtime: Runtime, details: WishDetails) => Promise<void>;
  notices?: ReactNode;
};

export function WishForm({
  title,
  item,
  wishlists,
  selectableLists,
  initialValues: { priceType, targetPrice, wishlistId },
  saveDetails,
  notices,
}: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const catalogItem = 'prices' in item ? item : null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createWishSchema(wishlists)),
    defaultValues: {
      priceType,
      target: toAmountText(targetPrice?.cents),
      currency: targetPrice?.currency ?? exchange.currency,
      wishlistId,
      newListName: wishlists.length === 0 ? t('wishlists.defaultName') : '',
    },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const saveCommand = useFormCommand(saveDetails, {
    isSingleUse: true,
    onSuccess: (_result, { destination }) => {
      guard.closeForm();
      showToast({ message: t('wishlists.form.saved', { list: destination.name }) });
    },
  });

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(saveCommand.run)}
      isSubmitting={saveCommand.isPending}
      error={saveCommand.errorMessage}
    >
      <FormItemCard item={item}>
        {catalogItem && <MarketPriceStats item={catalogItem} />}
      </FormItemCard>
      {notices}
      <LabeledField label={t('wishlists.form.priceType')}>
        <Controller
          control={control}
          name="priceType"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel={t('wishlists.form.priceType')}
              options={PRICE_TYPES.map((value) => ({
                value,
                label: t(`terms.priceType.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </LabeledField>
      <TargetField control={control} catalogItem={catalogItem} />
      <DestinationField control={control} wishlists={selectableLists} />
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}
