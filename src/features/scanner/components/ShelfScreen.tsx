import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { showToast } from '@/components/ui/Toast';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { addToShelf, removeFromShelf, useScannerStore } from '../scannerStore';
import { ResultSheetHost } from './ResultSheetHost';
import { ShelfList } from './ShelfList';

/** The verdicts of a shelf scan, from which the user ticks the sets to add. */
export function ShelfScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const setNumbers = useScannerStore((state) => state.shelfSetNumbers);
  const [checkedNumbers, setCheckedNumbers] = useState<string[]>([]);
  // A checked set leaves the shelf once it has been added.
  const selectedNumbers = setNumbers.filter((setNumber) => checkedNumbers.includes(setNumber));
  const count = selectedNumbers.length;
  const hasSets = setNumbers.length > 0;

  function clearShelf(): void {
    removeFromShelf(setNumbers);
    showToast({
      message: t('scanner.shelf.cleared'),
      action: { label: t('common.undo'), onPress: () => addToShelf(setNumbers) },
    });
  }

  function openPurchaseForm(): void {
    router.push({ pathname: '/scan/add', params: { setNumbers: selectedNumbers.join(',') } });
  }

  const clearButton = (
    <IconButton icon={Trash} label={t('scanner.shelf.clear')} onPress={clearShelf} />
  );
  const addButton = (
    <Button
      label={count > 0 ? t('scanner.shelf.add', { count }) : t('scanner.shelf.tickToAdd')}
      disabled={count === 0}
      onPress={openPurchaseForm}
    />
  );

  return (
    <ResultSheetHost>
      <Screen
        scrollable={false}
        header={<StackHeader title={t('scanner.shelf.title')} actions={hasSets && clearButton} />}
        footer={hasSets && addButton}
      >
        <ShelfList selectedNumbers={selectedNumbers} onChangeSelection={setCheckedNumbers} />
      </Screen>
    </ResultSheetHost>
  );
}
