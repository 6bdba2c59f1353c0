import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { showToast } from '@/components/ui/Toast';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { DeleteItemsSheet } from '@/features/ownedItems/components/DeleteItemsSheet';
import { editOwnedItems } from '@/features/ownedItems/services/editOwnedItems';
import { createStyles } from '@/theme';

import type { HoldingSelection } from '../hooks/useHoldingSelection';

/** The bar above the tabs that acts on the selected rows. */
export function SelectionActions({ selection }: { selection: HoldingSelection }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { holdings, endSelection } = selection;
  const [openSheet, setOpenSheet] = useState<'condition' | 'delete' | null>(null);
  const editCommand = useCommand(editOwnedItems, {
    onSuccess: (_result, edits) => {
      endSelection();
      showToast({ message: t('collection.selection.conditionSet', { count: edits.length }) });
    },
  });

  return (
    <View style={styles.bar}>
      <ButtonRow>
        <Button
          label={t('collection.selection.setCondition')}
          icon={Package}
          variant="secondary"
          size="small"
          disabled={holdings.length === 0}
          loading={editCommand.isPending}
          onPress={() => setOpenSheet('condition')}
        />
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="destructive"
          size="small"
          disabled={holdings.length === 0}
          onPress={() => setOpenSheet('delete')}
        />
      </ButtonRow>
      <OptionSheet
        visible={openSheet === 'condition'}
        title={t('collection.selection.setCondition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`terms.condition.${value}`) }))}
        onSelect={(condition) =>
          editCommand.run(holdings.map(({ ownedItem }) => ({ id: ownedItem.id, condition })))
        }
        onClose={() => setOpenSheet(null)}
      />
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
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
