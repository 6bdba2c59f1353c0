import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { feePercentSchema } from '@/features/forms/schemas/feePercentSchema';
import { saveSettings } from '@/runtime/saveSettings';
import { useSetting } from '@/runtime/useSetting';

const settingsSchema = z.object({ sellingFeePercent: feePercentSchema });

/** Edits the remembered selling fee. It is open for as long as it is mounted. */
export function SellingFeeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const feePercent = useSetting('sellingFeePercent');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: { sellingFeePercent: feePercent === 0 ? '' : String(feePercent) },
  });
  const saveCommand = useCommand(saveSettings, { onSuccess: onClose });
  return (
    <Sheet
      visible
      title={t('collection.sellingFee.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          loading={saveCommand.isPending}
          onPress={handleSubmit(saveCommand.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="sellingFeePercent"
        label={t('collection.sellingFee.label')}
        hint={t('collection.sellingFee.hint')}
        placeholder="0"
        inputMode="decimal"
      />
    </Sheet>
  );
}
