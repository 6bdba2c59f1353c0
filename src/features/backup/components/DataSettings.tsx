import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/Toast';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

import { DeleteDataSheet } from './DeleteDataSheet';
import { useBackupCommand } from '../hooks/useBackupCommand';
import { useLastBackup } from '../hooks/useLastBackup';
import { exportCollectionCsv } from '../services/exportCollectionCsv';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const lastBackup = useLastBackup();
  const backupCommand = useBackupCommand();
  const csvCommand = useCommand(exportCollectionCsv, {
    onError: () => showToast({ message: t('backup.exportFailed') }),
  });
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  return (
    <>
      <SectionHeader title={t('backup.sectionTitle')} />
      <RowGroup>
        <ListRow
          icon={FileUp}
          title={t('backup.importTitle')}
          subtitle={t('backup.importDetail')}
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon={Share}
          title={t('backup.exportTitle')}
          subtitle={lastBackup?.label}
          onPress={() => backupCommand.run()}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.restoreTitle')}
          subtitle={t('backup.restoreDetail')}
          onPress={() => router.push('/restore')}
        />
        <ListRow
          icon={FileSpreadsheet}
          title={t('backup.csvTitle')}
          subtitle={t('backup.csvDetail')}
          onPress={() => csvCommand.run(exchange)}
        />
        <ListRow
          icon={Trash}
          title={t('backup.deletion.action')}
          isDestructive
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      </RowGroup>
      <DeleteDataSheet
        visible={isDeleteSheetVisible}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </>
  );
}
