import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { storedLastBackupDate } from '@/db/repositories/userData';
import { type Command, useCommand } from '@/features/forms/useCommand';
import { formatDate } from '@/i18n/format';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { exportBackup } from '../services/exportBackup';

export function useBackupExport(): Command<void> {
  const { t } = useTranslation();
  return useCommand(exportBackup, {
    onError: () => showToast({ message: t('backup.exportFailed') }),
  });
}

/** Undefined while the date loads. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const { data: date } = useSqlQuery(['device', 'lastBackupDate'], storedLastBackupDate.read);
  if (date === null) return t('backup.noBackup');
  return date && t('backup.lastBackup', { date: formatDate(date, 'long') });
}
