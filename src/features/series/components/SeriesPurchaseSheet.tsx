import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
import type { SeriesPurchaseForm } from '../hooks/useSeriesPurchaseForm';
import { PRICE_SCOPES } from '../schemas/seriesPurchaseSchema';

type Props = {
  form: SeriesPurchaseForm;
  /** The entries that have a row in `form`. */
  entries: ChecklistEntry[];
  onAdded: () => void;
  onClose: () => void;
};

/** Adds the selected entries with one price, condition and date. It is open while mounted. */
export function SeriesPurchaseSheet({ form, entries, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { control, handleSubmit, setValue } = form;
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

  function renderQuantityRow({ set }: ChecklistEntry): ReactElement {
    const rowIndex = rows.findIndex(({ setNumber }) => setNumber === set.refId);
    return (
      <QuantityRow
        key={set.refId}
        set={set}
        quantity={rows[rowIndex]?.quantity ?? 1}
        onChange={(quantity) => setValue(`rows.${rowIndex}.quantity`, quantity)}
      />
    );
  }

  return (
    <Sheet
      visible
      onClose={onClose}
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
        <View>{entries.map(renderQuantityRow)}</View>
      </LabeledField>
    </Sheet>
  );
}
