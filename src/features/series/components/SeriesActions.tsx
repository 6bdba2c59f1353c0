import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { ChecklistEntry } from '@/domain/completion/checklist';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

type Props = { selectedEntries: ChecklistEntry[]; copyCount: number; onAdd: () => void };

export function SeriesActions({ selectedEntries, copyCount, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [firstEntry] = selectedEntries;

  if (!firstEntry) {
    return (
      <Button
        label={t('series.scan')}
        icon={ScanLine}
        variant="brand"
        onPress={() => router.push('/scan?mode=bag')}
      />
    );
  }
  const addButton = <Button label={t('series.add', { count: copyCount })} onPress={onAdd} />;
  if (selectedEntries.length > 1) return addButton;
  return (
    <ButtonRow>
      <Button
        label={t('series.details')}
        variant="secondary"
        onPress={() => router.push(getItemPath(firstEntry.set))}
      />
      {addButton}
    </ButtonRow>
  );
}
