import { type ReactElement, useState } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { AmountField } from '@/components/ui/AmountField';
import type { LabeledInputProps } from '@/components/ui/TextField';
import type { Currency } from '@/domain/money/money';

import type { FieldBinding } from '../fieldBinding';
import { CurrencySheet } from './CurrencySheet';
import { useTextBinding } from '../hooks/useTextBinding';

type Props<Values extends FieldValues> = LabeledInputProps & {
  /** The field that holds the amount's currency. Several amounts can share one. */
  currencyName: FieldPathByValue<Values, Currency>;
};

/** The field holds text; parse it with `amountSchema` or `optionalAmountSchema`. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  currencyName,
  ...inputProps
}: FieldBinding<Values, Output, string> & Props<Values>): ReactElement {
  const boundProps = useTextBinding({ control, name });
  const { field: currencyField } = useController({ control, name: currencyName });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <AmountField
        {...inputProps}
        {...boundProps}
        currency={currencyField.value}
        onPressCurrency={() => setIsSheetOpen(true)}
      />
      <CurrencySheet
        visible={isSheetOpen}
        value={currencyField.value}
        onSelect={currencyField.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
