import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { getToday } from '@/domain/calendar/dates';
import type { UserData } from '@/domain/user/userData';
import { shareBackup } from '@/features/backup/services/exportBackup';
import { useServices } from '@/services/context';

import { useRecoveredUserData } from '../hooks/useRecoveredUserData';

/** Offers a backup on a failure screen, if there are readable records. */
export function RecoveryBackup(): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useServices();
  const userData = useRecoveredUserData();
  const [exportState, setExportState] = useState<'idle' | 'pending' | 'failed'>('idle');

  function exportUserData(data: UserData): void {
    setExportState('pending');
    shareBackup(files, { createdOn: getToday(), data }).then(
      () => setExportState('idle'),
      () => setExportState('failed'),
    );
  }

  if (!userData?.settings.isOnboarded) return null;
  const hasFailed = exportState === 'failed';
  return (
    <Card>
      <Typography tone={hasFailed ? 'loss' : 'secondary'} align="center" aria-live="polite">
        {t(hasFailed ? 'reports.exportFailed' : 'startup.backupOffer')}
      </Typography>
      <Button
        label={t('backup.exportTitle')}
        icon={Download}
        variant="secondary"
        loading={exportState === 'pending'}
        onPress={() => exportUserData(userData)}
      />
    </Card>
  );
}
