import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import type { ShelfEntry } from '@/domain/scanning/shelf';
import { useRuntime } from '@/runtime/context';

import { addToShelf, removeFromShelf, updateShelfEntries } from '../services/editShelf';
import { reportSaveFailure } from '../services/feedback';

interface ShelfActions {
  updateEntries: (setNumbers: string[], changes: Partial<ShelfEntry>) => void;
  /** Offers an undo. */
  removeEntries: (setNumbers: string[]) => void;
}

/** Does not use `useCommand`, which would drop a tap made while the last one is being saved. */
export function useShelfActions(): ShelfActions {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function offerUndo(removedEntries: ShelfEntry[]): void {
    showToast({
      message: t('scanner.shelf.removed', { count: removedEntries.length }),
      action: {
        label: t('common.undo'),
        onPress: () => addToShelf(runtime, removedEntries).catch(reportSaveFailure),
      },
    });
  }

  return {
    updateEntries: (setNumbers, changes) =>
      updateShelfEntries(runtime, setNumbers, changes).catch(reportSaveFailure),
    removeEntries: (setNumbers) =>
      removeFromShelf(runtime, setNumbers).then(offerUndo, reportSaveFailure),
  };
}
