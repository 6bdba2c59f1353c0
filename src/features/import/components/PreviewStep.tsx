import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useHasCatalog } from '@/runtime/useSyncState';

import { PlanReview } from './PlanReview';
import { usePlanInputs } from '../hooks/usePlanInputs';
import type { ImportReceipt } from '../services/commitImport';
import type { PickedImport } from '../services/pickImportFile';

type Props = {
  pickedImport: PickedImport;
  onImported: (receipt: ImportReceipt) => void;
  onPickFile: () => void;
  onEditMapping: () => void;
  onBack: () => void;
};

/** Waits for the catalog and the matching. Without a catalog every row would be skipped. */
export function PreviewStep({ pickedImport, onBack, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  const hasCatalog = useHasCatalog();
  const { data: inputs, isError, refetch } = usePlanInputs(pickedImport);
  const header = <StackHeader title={t('importing.previewTitle')} onBack={onBack} />;

  if (inputs) return <PlanReview header={header} {...inputs} {...handlers} />;
  if (isError) {
    return (
      <Screen header={header}>
        <ErrorState onRetry={refetch} />
      </Screen>
    );
  }
  if (!hasCatalog) {
    return (
      <Screen header={header}>
        <SyncStatus />
        <EmptyState
          artwork={<BadgedIllustration icon={CloudDownload} />}
          title={t('importing.noCatalog.title')}
          message={t('importing.noCatalog.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <CardSkeleton />
      <ListSkeleton />
    </Screen>
  );
}
