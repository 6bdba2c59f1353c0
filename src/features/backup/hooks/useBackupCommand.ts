import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { type Command, useCommand } from '@/features/forms/hooks/useCommand';

import { exportBackup } from '../services/exportBackup';

export function useBackupCommand(): Command<void> {
  const { t } = useTranslation();
  return useCommand(exportBackup, {
    onError: () => showToast({ message: t('backup.exportFailed') }),
  });
}
