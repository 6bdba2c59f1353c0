import { useTranslation } from 'react-i18next';

import { storedLastBackupDate } from '@/db/repositories/userData';
import { formatDate } from '@/i18n/format';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Undefined while the date loads. */
export function useLastBackup(): { exists: boolean; label: string } | undefined {
  const { t } = useTranslation();
  const { data: date } = useSqlQuery(['device', 'lastBackupDate'], storedLastBackupDate.read);
  if (date === undefined) return undefined;
  return date === null
    ? { exists: false, label: t('backup.noBackup') }
    : { exists: true, label: t('backup.lastBackup', { date: formatDate(date, 'long') }) };
}
