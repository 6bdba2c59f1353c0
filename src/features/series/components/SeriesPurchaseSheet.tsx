import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LabeledField } from '@/components/ui/LabeledField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { getRetailPrice } from '@/domain/catalog/prices';
import { sumQuantities } from '@/domain/collection/itemCounts';
import type { ChecklistEntry } from '@/domain/completion/checklist';
import { AmountShortcut } from '@/features/forms/components/AmountShortcut';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { useAddedToast } from '@/features/ownedItems/hooks/useAddedToast';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { QuantityRow } from './QuantityRow';
import {
  getSeriesPurchaseDefaults,
  PRICE_SCOPES,
  seriesPurchaseSchema,
} from '../schemas/seriesPurchaseSchema';

type Props = {
  visible: boolean;
  /** Read once, as the form's defaults. Give the sheet a new `key` when they change. */
  entries: ChecklistEntry[];
  onAdded: () => void;
  onClose: () => void;
};

/** Adds the selected entries of a series with one price, condition and date. */
export function SeriesPurchaseSheet({ entries, onAdded, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(seriesPurchaseSchema),
    defaultValues: getSeriesPurchaseDefaults(entries, exchange.currency, today),
  });
  const [price, priceScope, currency, rows] = useWatch({
    control,
    name: ['price', 'priceScope', 'currency', 'rows'],
  });
  const count = sumQuantities(rows);
  const showAddedToast = useAddedToast();
  const addCommand = useFormCommand(addOwnedItems, {
    isSingleUse: true,
    onSuccess: (fulfilledItems) => {
      onAdded();
      showAddedToast(t('series.added', { count }), fulfilledItems);
    },
  });
  const firstSet = entries[0]?.set;
  const retailCents = firstSet ? getRetailPrice(firstSet, exchange) : null;

  function formatTotal(): string | undefined {
    const unitCents = optionalAmountSchema.safeParse(price).data;
    if (!unitCents || priceScope === 'total' || count === 1) return undefined;
    return t('series.form.total', { amount: formatMoney(unitCents * count, currency) });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('series.form.title', { name: firstSet?.seriesName ?? '' })}
      footer={
        <>
          {!!addCommand.errorMessage && (
            <Banner variant="error" message={addCommand.errorMessage} />
          )}
          <Button
            label={t('series.form.submit', { count })}
            loading={addCommand.isPending}
            onPress={handleSubmit(addCommand.run)}
          />
        </>
      }
    >
      <SegmentedControl
        options={PRICE_SCOPES.map((value) => ({
          value,
          label: t(`series.form.priceScope.${value}`),
        }))}
        value={priceScope}
        onChange={(value) => setValue('priceScope', value)}
      />
      <View>
        <FormAmountField
          control={control}
          name="price"
          currencyName="currency"
          label={t(`series.form.price.${priceScope}`)}
          placeholder={t('common.unknown')}
          hint={formatTotal()}
        />
        {retailCents !== null && priceScope === 'each' && (
          <AmountShortcut
            label={t('terms.retail')}
            amount={{ cents: retailCents, currency: exchange.currency }}
            onSelect={(amountText) => {
              setValue('currency', exchange.currency);
              setValue('price', amountText, { shouldValidate: true });
            }}
          />
        )}
      </View>
      <FormConditionField control={control} name="condition" />
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('series.form.date')}
        maximumDate={today}
        isOptional
      />
      <LabeledField label={t('series.form.quantities')}>
        <View>
          {entries.map(({ set }, index) => (
            <QuantityRow
              key={set.refId}
              set={set}
              quantity={rows[index]?.quantity ?? 1}
              onChange={(quantity) => setValue(`rows.${index}.quantity`, quantity)}
            />
          ))}
        </View>
      </LabeledField>
    </Sheet>
  );
}
