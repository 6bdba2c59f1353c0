import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { type ChecklistEntry, isMissing } from '@/domain/completion/checklist';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { splitIntoRows, TileRow } from '@/features/catalog/components/TileRow';
import { useChecklistColumnCount } from '@/features/completion/hooks/useChecklistColumnCount';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { playHaptic } from '@/services/haptics';

import { SeriesActions } from './SeriesActions';
import { SeriesHeadline } from './SeriesHeadline';
import { SeriesPurchaseSheet } from './SeriesPurchaseSheet';
import { SeriesTile } from './SeriesTile';

type Props = { header: ReactElement; entries: ChecklistEntry[] };

export function SeriesChecklist({ header, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const columnCount = useChecklistColumnCount();
  const [selectedNumbers, setSelectedNumbers] = useState<string[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSelected = ({ set }: ChecklistEntry): boolean => selectedNumbers.includes(set.refId);
  const selectedEntries = entries.filter(isSelected);

  function toggleEntry({ set: { refId } }: ChecklistEntry): void {
    playHaptic('selection');
    setSelectedNumbers((numbers) =>
      numbers.includes(refId) ? numbers.filter((number) => number !== refId) : [...numbers, refId],
    );
  }

  function clearSelection(): void {
    setIsSheetOpen(false);
    setSelectedNumbers([]);
  }

  function getSelectionAction(): Action | null {
    if (selectedEntries.length > 0) {
      return { label: t('series.clearSelection'), onPress: clearSelection };
    }
    const missingNumbers = entries.filter(isMissing).map(({ set }) => set.refId);
    if (missingNumbers.length === 0) return null;
    return { label: t('series.selectMissing'), onPress: () => setSelectedNumbers(missingNumbers) };
  }

  function renderTile(entry: ChecklistEntry): ReactElement {
    return (
      <SeriesTile
        entry={entry}
        isSelected={isSelected(entry)}
        onToggle={() => toggleEntry(entry)}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <SeriesActions selectedEntries={selectedEntries} onAdd={() => setIsSheetOpen(true)} />
      }
    >
      <SeriesHeadline entries={entries} selectionAction={getSelectionAction()} />
      <SyncStatus />
      <View>
        {splitIntoRows(entries, columnCount).map((row, rowIndex) => (
          <TileRow key={rowIndex} items={row} columnCount={columnCount} renderItem={renderTile} />
        ))}
        <Typography variant="footnote" tone="secondary" align="center">
          {t('series.priceNote')}
        </Typography>
        <SimulatedPricesNote />
      </View>
      <SeriesPurchaseSheet
        key={selectedEntries.map(({ set }) => set.refId).join()}
        visible={isSheetOpen}
        entries={selectedEntries}
        onAdded={clearSelection}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
