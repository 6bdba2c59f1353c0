import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { type ChecklistEntry, getRecordedItem, isMissing } from '@/domain/completion/checklist';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { splitIntoRows, TileRow } from '@/features/catalog/components/TileRow';
import { useChecklistColumnCount } from '@/features/completion/hooks/useChecklistColumnCount';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { playHaptic } from '@/services/haptics';

import { SeriesActions } from './SeriesActions';
import { SeriesHeadline } from './SeriesHeadline';
import { SeriesPurchaseSheet } from './SeriesPurchaseSheet';
import { SeriesTile } from './SeriesTile';
import { useSeriesPurchaseForm } from '../hooks/useSeriesPurchaseForm';

type Props = { header: ReactElement; entries: ChecklistEntry[] };

export function SeriesChecklist({ header, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const columnCount = useChecklistColumnCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useSeriesPurchaseForm();
  const rows = useWatch({ control: form.control, name: 'rows' });
  const quantitiesBySetNumber = new Map(rows.map((row) => [row.setNumber, row.quantity]));
  const isSelected = ({ set }: ChecklistEntry): boolean => quantitiesBySetNumber.has(set.refId);
  const selectedEntries = entries.filter(isSelected);
  const guard = useDiscardGuard(selectedEntries.length > 0);

  function selectEntries(newSelection: ChecklistEntry[]): void {
    const newRows = newSelection.map((entry) => ({
      setNumber: entry.set.refId,
      item: getRecordedItem(entry),
      quantity: quantitiesBySetNumber.get(entry.set.refId) ?? 1,
    }));
    form.setValue('rows', newRows);
  }

  function toggleEntry(entry: ChecklistEntry): void {
    playHaptic('selection');
    const otherEntries = selectedEntries.filter((other) => other !== entry);
    selectEntries(isSelected(entry) ? otherEntries : [...otherEntries, entry]);
  }

  function finishPurchase(): void {
    setIsSheetOpen(false);
    form.reset();
  }

  function getSelectionAction(): Action | null {
    if (selectedEntries.length > 0) {
      return { label: t('series.clearSelection'), onPress: () => selectEntries([]) };
    }
    const missingEntries = entries.filter(isMissing);
    if (missingEntries.length === 0) return null;
    return { label: t('series.selectMissing'), onPress: () => selectEntries(missingEntries) };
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
        <SeriesActions
          selectedEntries={selectedEntries}
          copyCount={sumQuantities(rows)}
          onAdd={() => setIsSheetOpen(true)}
        />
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
      {isSheetOpen && (
        <SeriesPurchaseSheet
          form={form}
          entries={selectedEntries}
          onAdded={finishPurchase}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
