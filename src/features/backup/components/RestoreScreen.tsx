import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { BackupFileError } from '../backupFile';
import { RestoreReview } from './RestoreReview';
import { pickBackup, type RestorePreview } from '../services/pickBackup';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const pickCommand = useCommand(pickBackup, {
    onSuccess: (result) => setPreview(result),
    onError: () => setPreview(null),
  });
  const pickFile = (): void => pickCommand.run();

  if (preview) return <RestoreReview {...preview} onBack={() => setPreview(null)} />;

  const problemCode =
    pickCommand.error instanceof BackupFileError ? pickCommand.error.code : 'unreadable';
  const importAction = {
    label: t('backup.restore.importInstead'),
    onPress: () => router.dismissTo('/import'),
  };
  return (
    <Screen header={<StackHeader title={t('backup.restoreTitle')} />}>
      {pickCommand.error ? (
        <EmptyState
          artwork={<BrickIllustration scene="scattered" />}
          title={t('backup.restore.problemTitle')}
          message={t(`backup.restore.problems.${problemCode}`)}
          action={{ label: t('backup.restore.chooseAnotherFile'), icon: FileUp, onPress: pickFile }}
          secondaryAction={problemCode === 'notBackup' ? importAction : undefined}
        />
      ) : (
        <EmptyState
          artwork={<BadgedIllustration icon={ArchiveRestore} />}
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
          action={{ label: t('backup.restore.chooseFile'), icon: FileUp, onPress: pickFile }}
          secondaryAction={importAction}
        />
      )}
    </Screen>
  );
}
