import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { describeFileProblem } from '../importLabels';
import { ImportFileError } from '../readers/errors';

type Props = { error: Error; onPickFile: () => void; onBack: () => void };

export function FileProblemStep({ error, onPickFile, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const problem = error instanceof ImportFileError ? error.problem : null;
  const isBackupFile = problem?.code === 'backupFile';
  const restoreAction = { label: t('backup.restoreTitle'), onPress: () => router.push('/restore') };
  const fileAction = { label: t('importing.chooseAnotherFile'), icon: FileUp, onPress: onPickFile };
  const siteAction = { label: t('importing.chooseAnotherSite'), onPress: onBack };
  return (
    <Screen header={<StackHeader title={t('importing.title')} onBack={onBack} />}>
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t('importing.problemTitle')}
        message={problem ? describeFileProblem(problem) : t('importing.problems.unreadable')}
        action={isBackupFile ? restoreAction : fileAction}
        secondaryAction={isBackupFile ? fileAction : siteAction}
      />
    </Screen>
  );
}
