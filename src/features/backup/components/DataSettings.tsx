import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useExportCommand } from '@/features/reports/hooks/useExportCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { DeleteDataSheet } from './DeleteDataSheet';
import { ExportSheet } from './ExportSheet';
import { useLastBackup } from '../hooks/useLastBackup';
import { exportBackup } from '../services/exportBackup';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const lastBackup = useLastBackup();
  const backupCommand = useExportCommand(exportBackup);
  const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);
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
          title={t('backup.export.title')}
          subtitle={t('backup.export.detail')}
          onPress={() => setIsExportSheetVisible(true)}
        />
        <ListRow
          icon={Archive}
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
          icon={Trash}
          title={t('backup.deletion.action')}
          isDestructive
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      </RowGroup>
      <ExportSheet visible={isExportSheetVisible} onClose={() => setIsExportSheetVisible(false)} />
      <DeleteDataSheet
        visible={isDeleteSheetVisible}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </>
  );
}
