import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { FormScreen } from '@/components/ui/FormScreen';
import { showToast } from '@/components/ui/Toast';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { getShelfPurchaseDefaults, shelfPurchaseSchema } from '../schemas/shelfPurchaseSchema';
import { addShelfSets } from '../services/addShelfSets';

/** Confirms the price and condition of each of `sets`, and adds them all at once. */
export function ShelfPurchaseForm({ sets }: { sets: CatalogSet[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(shelfPurchaseSchema),
    defaultValues: getShelfPurchaseDefaults(sets, exchange, today),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const addCommand = useFormCommand(addShelfSets, {
    isSingleUse: true,
    onSuccess: () => {
      guard.closeForm();
      showToast({ message: t('scanner.shelf.added', { count: sets.length }) });
    },
  });

  return (
    <FormScreen
      title={t('scanner.shelf.formTitle')}
      submitLabel={t('scanner.verdict.addToCollection')}
      onSubmit={handleSubmit(addCommand.run)}
      isSubmitting={addCommand.isPending}
      error={addCommand.errorMessage}
    >
      <Typography variant="caption" tone="secondary">
        {t('scanner.shelf.formHint')}
      </Typography>
      {sets.map((set, index) => (
        <Fragment key={set.refId}>
          <FormItemCard item={set} />
          <FormAmountField
            control={control}
            name={`rows.${index}.price`}
            currencyName="currency"
            label={t('collection.itemForm.price')}
            accessibilityLabel={t('scanner.shelf.priceOf', { name: set.name })}
            placeholder={t('common.unknown')}
          />
          <FormConditionField control={control} name={`rows.${index}.condition`} />
          <Divider />
        </Fragment>
      ))}
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('scanner.shelf.purchaseDate', { count: sets.length })}
        maximumDate={today}
      />
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}
