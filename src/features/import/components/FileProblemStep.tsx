import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { describeFileProblem } from '../importLabels';
import type { FileProblem } from '../readers/errors';

type Props = {
  /** Null for a file that could not be opened. */
  problem: FileProblem | null;
  /** Given if the file has rows whose columns the user can map. */
  onMapColumns?: () => void;
  onPickFile: () => void;
  onBack: () => void;
};

export function FileProblemStep({
  problem,
  onMapColumns,
  onPickFile,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const isBackupFile = problem?.code === 'backupFile';
  const restoreAction = { label: t('backup.restoreTitle'), onPress: () => router.push('/restore') };
  const mappingAction = onMapColumns && {
    label: t('importing.mapping.offer'),
    onPress: onMapColumns,
  };
  const recoveryAction = isBackupFile ? restoreAction : mappingAction;
  const fileAction = { label: t('importing.chooseAnotherFile'), icon: FileUp, onPress: onPickFile };
  const siteAction = { label: t('importing.chooseAnotherSite'), onPress: onBack };
  return (
    <Screen header={<StackHeader title={t('importing.title')} onBack={onBack} />}>
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t(mappingAction ? 'importing.mapping.offerTitle' : 'importing.problemTitle')}
        message={problem ? describeFileProblem(problem) : t('importing.problems.unreadable')}
        action={recoveryAction ?? fileAction}
        secondaryAction={recoveryAction ? fileAction : siteAction}
      />
    </Screen>
  );
}
