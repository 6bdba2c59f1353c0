import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { showToast } from '@/components/ui/Toast';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import type { OwnedItemDetails, OwnedItemEdit } from '@/domain/collection/purchaseParts';
import { countCopies } from '@/domain/portfolio/portfolio';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { DeleteItemsSheet } from '@/features/ownedItems/components/DeleteItemsSheet';
import { EditedCountSheet } from '@/features/ownedItems/components/EditedCountSheet';
import { findSplitQuestion } from '@/features/ownedItems/findSplitQuestion';
import { editOwnedItems } from '@/features/ownedItems/services/editOwnedItems';
import { createStyles } from '@/theme';

import { LocationSheet } from './LocationSheet';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

/** The bar above the tabs that acts on the selected rows. */
export function SelectionActions({ selection }: { selection: HoldingSelection }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { holdings, endSelection } = selection;
  const [openSheet, setOpenSheet] = useState<'location' | 'condition' | 'delete' | null>(null);
  const [pendingSplit, setPendingSplit] = useState<{
    edit: OwnedItemEdit;
    question: string;
  } | null>(null);
  const copyCount = countCopies(holdings);
  const editCommand = useCommand(editOwnedItems, {
    onSuccess: () => {
      endSelection();
      showToast({ message: t('collection.itemForm.saved') });
    },
  });
  const isDisabled = holdings.length === 0 || editCommand.isPending;

  /** A selection of several records is edited whole. For a single one, the user chooses how many copies. */
  function editSelection(changes: Partial<OwnedItemDetails>): void {
    const onlyItem = holdings.length === 1 ? holdings[0]?.ownedItem : undefined;
    const question = onlyItem && findSplitQuestion(onlyItem, changes);
    if (question) {
      setOpenSheet(null);
      setPendingSplit({ edit: { id: onlyItem.id, ...changes }, question });
    } else {
      editCommand.run(holdings.map(({ ownedItem }) => ({ id: ownedItem.id, ...changes })));
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.edits}>
        <ButtonRow>
          <Button
            label={t('collection.location.label')}
            variant="secondary"
            size="small"
            disabled={isDisabled}
            onPress={() => setOpenSheet('location')}
          />
          <Button
            label={t('forms.condition')}
            variant="secondary"
            size="small"
            disabled={isDisabled}
            onPress={() => setOpenSheet('condition')}
          />
        </ButtonRow>
      </View>
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        variant="muted"
        tone="loss"
        disabled={isDisabled}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'location' && (
        <LocationSheet
          holdings={holdings}
          onSelect={(location) => editSelection({ location })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <OptionSheet
        visible={openSheet === 'condition'}
        title={t('collection.selection.conditionTitle', { count: copyCount })}
        options={CONDITIONS.map((value) => ({ value, label: t(`terms.condition.${value}`) }))}
        onSelect={(condition) => editSelection({ condition })}
        onClose={() => setOpenSheet(null)}
      />
      {pendingSplit && (
        <EditedCountSheet
          question={pendingSplit.question}
          quantity={copyCount}
          onSelect={(editedCount) => editCommand.run([{ ...pendingSplit.edit, editedCount }])}
          onClose={() => setPendingSplit(null)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteItemsSheet
          holdings={holdings}
          onClose={() => setOpenSheet(null)}
          onDeleted={endSelection}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  edits: { flex: 1 },
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
