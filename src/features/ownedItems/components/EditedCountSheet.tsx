import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { FormQuantityField } from '@/features/forms/components/FormQuantityField';
import { createQuantitySchema } from '@/features/forms/schemas/fieldSchemas';

type Props = {
  question: string;
  /** The copies in the record; at least 2. */
  quantity: number;
  onSelect: (editedCount: number) => void;
  /** Also called when a count is chosen, before `onSelect`. */
  onClose: () => void;
};

/** Asks how many copies of a record an edit applies to. It is open for as long as it is mounted. */
export function EditedCountSheet({ question, quantity, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const countSchema = createQuantitySchema(quantity - 1);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ count: countSchema })),
    defaultValues: { count: '1' },
  });
  const count = countSchema.safeParse(useWatch({ control, name: 'count' })).data ?? 1;

  function selectCount(editedCount: number): void {
    onClose();
    onSelect(editedCount);
  }

  return (
    <Sheet
      visible
      title={question}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('collection.split.some', { count })}
            onPress={handleSubmit((fields) => selectCount(fields.count))}
          />
          <Button
            label={t('collection.split.all', { count: quantity })}
            variant="secondary"
            onPress={() => selectCount(quantity)}
          />
        </>
      }
    >
      <Typography tone="secondary">{t('collection.split.message', { count: quantity })}</Typography>
      {quantity > 2 && (
        <FormQuantityField
          control={control}
          name="count"
          label={t('collection.split.count')}
          max={quantity - 1}
        />
      )}
    </Sheet>
  );
}
