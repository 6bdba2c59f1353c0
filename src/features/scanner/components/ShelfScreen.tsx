import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { ResultSheetHost } from './ResultSheetHost';
import { ShelfList } from './ShelfList';
import { useShelfActions } from '../hooks/useShelfActions';
import { useShelfSets } from '../hooks/useShelfSets';

/** The verdicts of a shelf scan, from which the user selects the sets to add. */
export function ShelfScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { removeEntries } = useShelfActions();
  const { data: shelfSets = [] } = useShelfSets();
  const count = shelfSets.filter((shelfSet) => shelfSet.isSelected).length;
  const hasSets = shelfSets.length > 0;

  const clearButton = (
    <IconButton
      icon={Trash}
      label={t('scanner.shelf.clear')}
      onPress={() => removeEntries(shelfSets.map((shelfSet) => shelfSet.setNumber))}
    />
  );
  const addButton = (
    <Button
      label={count > 0 ? t('scanner.shelf.add', { count }) : t('scanner.shelf.tickToAdd')}
      disabled={count === 0}
      onPress={() => router.push('/scan/add')}
    />
  );

  return (
    <ResultSheetHost>
      <Screen
        scrollable={false}
        header={<StackHeader title={t('scanner.shelf.title')} actions={hasSets && clearButton} />}
        footer={hasSets && addButton}
      >
        <ShelfList />
      </Screen>
    </ResultSheetHost>
  );
}
