import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { undoImport } from '../services/undoImport';

type Props = { label: string; onUndone?: () => void };

/** Undoes the latest import, after a confirmation. */
export function UndoImportLink({ label, onUndone }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const undoCommand = useFormCommand<void, void>(undoImport, {
    isSingleUse: true,
    onSuccess: () => {
      showToast({ message: t('importing.undo.done') });
      onUndone?.();
    },
  });

  return (
    <>
      <TextLink label={label} onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('importing.undo.title')}
        message={t('importing.undo.message')}
        confirmLabel={t('importing.undo.confirm')}
        isDestructive
        loading={undoCommand.isPending}
        error={undoCommand.errorMessage}
        onConfirm={() => undoCommand.run()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
