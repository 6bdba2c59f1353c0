import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Wishlist } from '@/domain/wishlists/wishlist';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import type { Runtime } from '@/runtime/runtime';

import { createListNameSchema } from '../schemas/listNameSchema';

type Props<Result> = {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** The lists whose names are taken. */
  otherLists: Wishlist[];
  saveName: (runtime: Runtime, name: string) => Promise<Result>;
  onSaved?: (result: Result, name: string) => void;
  /** Also called after a save. */
  onClose: () => void;
};

/** Asks for a list's name. Open for as long as it is mounted. */
export function ListNameSheet<Result>({
  title,
  submitLabel,
  initialName = '',
  otherLists,
  saveName,
  onSaved,
  onClose,
}: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ name: createListNameSchema(otherLists) })),
    defaultValues: { name: initialName },
  });
  const saveCommand = useFormCommand(saveName, {
    isSingleUse: true,
    onSuccess: (result, name) => {
      onClose();
      onSaved?.(result, name);
    },
  });
  const submitName = (): void => void handleSubmit(({ name }) => saveCommand.run(name))();

  return (
    <Sheet
      visible
      title={title}
      onReady={() => setFocus('name')}
      onClose={onClose}
      footer={<Button label={submitLabel} loading={saveCommand.isPending} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('wishlists.list.name')}
        placeholder={t('wishlists.list.namePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {!!saveCommand.errorMessage && <Banner variant="error" message={saveCommand.errorMessage} />}
    </Sheet>
  );
}
