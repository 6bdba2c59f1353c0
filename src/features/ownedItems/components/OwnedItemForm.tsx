import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import {
  findFirstSaleDate,
  type OwnedItemDetails,
  type OwnedItemEdit,
} from '@/domain/collection/purchaseParts';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { FormConditionField } from '@/features/forms/components/FormConditionField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import type { Runtime } from '@/runtime/runtime';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { DeleteItemsSheet } from './DeleteItemsSheet';
import { EditedCountSheet } from './EditedCountSheet';
import { MoreDetailsFields } from './MoreDetailsFields';
import { OwnedItemPreview } from './OwnedItemPreview';
import { PricePaidField } from './PricePaidField';
import { RecordQuantityField } from './RecordQuantityField';
import { findSplitQuestion } from '../findSplitQuestion';
import { SourceField } from './SourceField';
import { useContainingSetNumbers } from '../hooks/useContainingSetNumbers';
import type { HoldingSnapshot } from '../hooks/useHoldingSnapshot';
import { createOwnedItemSchema, toOwnedItemFields } from '../schemas/ownedItemSchema';

type SubmittedDetails = OwnedItemDetails & Pick<OwnedItemEdit, 'editedCount'>;

type PendingSplit = { details: OwnedItemDetails; question: string };

type Props<Result> = {
  title: string;
  /** The record that supplies the initial values, with its catalog item. */
  holding: HoldingSnapshot;
  saveDetails: (runtime: Runtime, details: SubmittedDetails) => Promise<Result>;
  onSaved: (result: Result) => void;
  isNew?: boolean;
};

export function OwnedItemForm<Result>({
  title,
  holding,
  saveDetails,
  onSaved,
  isNew = false,
}: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { ownedItem, catalogItem, parts } = holding;
  const setNumbers = useContainingSetNumbers(ownedItem);
  const inSetsNote =
    setNumbers.length > 0
      ? t('collection.inSets.note', { count: setNumbers.length, setNumber: setNumbers.join() })
      : undefined;
  const [pendingSplit, setPendingSplit] = useState<PendingSplit | null>(null);
  const [pendingDuplicate, setPendingDuplicate] = useState<OwnedItemDetails | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createOwnedItemSchema(ownedItem, parts)),
    defaultValues: toOwnedItemFields(ownedItem, currency),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const saveCommand = useFormCommand(saveDetails, {
    isSingleUse: true,
    onSuccess: (result) => {
      guard.closeForm();
      onSaved(result);
    },
  });

  function submitDetails(details: OwnedItemDetails): void {
    const question = isNew ? null : findSplitQuestion(ownedItem, details);
    if (question) setPendingSplit({ details, question });
    else if (isNew && details.source === 'set' && inSetsNote) setPendingDuplicate(details);
    else saveCommand.run(details);
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(submitDetails)}
      isSubmitting={saveCommand.isPending}
      error={saveCommand.errorMessage}
      headerActions={
        !isNew && (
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
      <PricePaidField control={control} setValue={setValue} holding={holding} />
      <FormConditionField control={control} name="condition" />
      <RecordQuantityField control={control} holding={holding} />
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('collection.itemForm.date')}
        maximumDate={findFirstSaleDate(parts) ?? today}
        isOptional
      />
      {ownedItem.kind === 'minifig' && <SourceField control={control} hint={inSetsNote} />}
      <FormTextField
        control={control}
        name="notes"
        label={t('collection.itemForm.notes')}
        placeholder={t('collection.itemForm.notesPlaceholder')}
        multiline
      />
      {!ownedItem.sale && <MoreDetailsFields control={control} initialItem={ownedItem} />}
      {pendingSplit && (
        <EditedCountSheet
          question={pendingSplit.question}
          quantity={pendingSplit.details.quantity}
          onSelect={(editedCount) => saveCommand.run({ ...pendingSplit.details, editedCount })}
          onClose={() => setPendingSplit(null)}
        />
      )}
      {pendingDuplicate && inSetsNote && (
        <ConfirmSheet
          visible
          title={t('collection.inSets.title')}
          message={t('collection.inSets.message', { note: inSetsNote })}
          confirmLabel={t('collection.inSets.confirm')}
          onConfirm={() => {
            setPendingDuplicate(null);
            saveCommand.run(pendingDuplicate);
          }}
          onClose={() => setPendingDuplicate(null)}
        />
      )}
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
