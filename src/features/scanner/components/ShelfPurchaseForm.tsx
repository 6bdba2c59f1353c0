import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { Chip } from '@/components/ui/Chip';
import { FormScreen } from '@/components/ui/FormScreen';
import { Typography } from '@/components/ui/Typography';
import { type Currency, parseAmount } from '@/domain/money/money';
import type { ShelfSet } from '@/domain/scanning/shelf';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { useAddedToast } from '@/features/ownedItems/hooks/useAddedToast';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { ShelfPurchaseRow } from './ShelfPurchaseRow';
import { getProposedPrice, shelfPurchaseSchema } from '../schemas/shelfPurchaseSchema';
import { addShelfSets } from '../services/editShelf';

/** Takes a price for each of `shelfSets`, and one currency, condition and date for them all. */
export function ShelfPurchaseForm({ shelfSets }: { shelfSets: ShelfSet[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(shelfPurchaseSchema),
    defaultValues: {
      currency: exchange.currency,
      condition: 'sealed' as const,
      purchaseDate: today,
      rows: shelfSets.map((shelfSet) => ({
        refId: shelfSet.setNumber,
        price: getProposedPrice(shelfSet, exchange),
      })),
    },
  });
  const [currency, rows] = useWatch({ control, name: ['currency', 'rows'] });
  const totalCents = rows.reduce((sum, { price }) => sum + (parseAmount(price) ?? 0), 0);
  const guard = useDiscardGuard(formState.isDirty);
  const showAddedToast = useAddedToast();
  const addCommand = useFormCommand(addShelfSets, {
    isSingleUse: true,
    onSuccess: (fulfilledItems) => {
      guard.closeForm();
      showAddedToast(t('scanner.shelf.added', { count: shelfSets.length }), fulfilledItems);
    },
  });

  /** A proposed price is proposed again in `nextCurrency`. A typed price stays as typed. */
  function changeCurrency(nextCurrency: Currency): void {
    shelfSets.forEach((shelfSet, index) => {
      if (rows[index]?.price !== getProposedPrice(shelfSet, { ...exchange, currency })) return;
      const nextPrice = getProposedPrice(shelfSet, { ...exchange, currency: nextCurrency });
      setValue(`rows.${index}.price`, nextPrice);
    });
    setValue('currency', nextCurrency);
  }

  return (
    <FormScreen
      title={t('scanner.shelf.formTitle')}
      headerActions={
        <Chip
          label={currency}
          accessibilityLabel={t('common.changeCurrency', { currency })}
          hasDropdown
          onPress={() => setIsChoosingCurrency(true)}
        />
      }
      submitLabel={t('scanner.verdict.addToCollection')}
      onSubmit={handleSubmit(addCommand.run)}
      isSubmitting={addCommand.isPending}
      error={addCommand.errorMessage}
    >
      <View>
        {shelfSets.map(({ set }, index) => (
          <ShelfPurchaseRow
            key={set.refId}
            control={control}
            index={index}
            set={set}
            onNext={() => setFocus(`rows.${index + 1}.price`)}
            {...getSegmentPosition(index, shelfSets.length)}
          />
        ))}
      </View>
      <View style={styles.total}>
        <AmountRow label={t('scanner.shelf.total')} amount={formatMoney(totalCents, currency)} />
        <Typography variant="caption" tone="secondary">
          {t('scanner.shelf.formHint')}
        </Typography>
      </View>
      <FormConditionField control={control} name="condition" />
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('scanner.shelf.purchaseDate')}
        maximumDate={today}
      />
      <CurrencySheet
        visible={isChoosingCurrency}
        value={currency}
        onSelect={changeCurrency}
        onClose={() => setIsChoosingCurrency(false)}
      />
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ total: { gap: spacing.xs } }));
