import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import type { Holding } from '@/domain/portfolio/portfolio';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { FormQuantityField } from '@/features/forms/components/FormQuantityField';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import type { Runtime } from '@/runtime/runtime';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { DeleteItemsSheet } from './DeleteItemsSheet';
import { OwnedItemPreview } from './OwnedItemPreview';
import { PricePaidField } from './PricePaidField';
import { SourceField } from './SourceField';
import {
  createOwnedItemSchema,
  type OwnedItemDetails,
  toOwnedItemFields,
} from '../schemas/ownedItemSchema';

type Props = {
  title: string;
  /** The initial values, and the item that they are about. */
  holding: Holding;
  saveDetails: (runtime: Runtime, details: OwnedItemDetails) => Promise<void>;
  savedMessage: string;
  canDelete?: boolean;
};

export function OwnedItemForm({
  title,
  holding,
  saveDetails,
  savedMessage,
  canDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { ownedItem, catalogItem } = holding;
  const saleDate = ownedItem.sale?.date ?? null;
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createOwnedItemSchema(saleDate)),
    defaultValues: toOwnedItemFields(ownedItem, currency),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const saveCommand = useFormCommand(saveDetails, {
    isSingleUse: true,
    onSuccess: () => {
      guard.closeForm();
      showToast({ message: savedMessage });
    },
  });

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(saveCommand.run)}
      isSubmitting={saveCommand.isPending}
      error={saveCommand.errorMessage}
      headerActions={
        canDelete && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            tone="loss"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <FormItemCard item={catalogItem ?? ownedItem}>
        <OwnedItemPreview control={control} holding={holding} />
      </FormItemCard>
      <PricePaidField control={control} setValue={setValue} catalogItem={catalogItem} />
      <FormConditionField control={control} name="condition" />
      <FormQuantityField control={control} name="quantity" />
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('collection.itemForm.date')}
        maximumDate={saleDate ?? today}
      />
      {ownedItem.kind === 'minifig' && <SourceField control={control} />}
      <FormTextField
        control={control}
        name="notes"
        label={t('collection.itemForm.notes')}
        placeholder={t('collection.itemForm.notesPlaceholder')}
        multiline
      />
      <DiscardSheet guard={guard} />
      {isDeleting && (
        <DeleteItemsSheet
          holdings={[holding]}
          onClose={() => setIsDeleting(false)}
          onDeleted={guard.closeForm}
        />
      )}
    </FormScreen>
  );
}
