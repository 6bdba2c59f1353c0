import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ReportRow } from '@/features/reports/components/ReportRow';
import { useExportCommand } from '@/features/reports/hooks/useExportCommand';
import { exportCollection } from '@/features/reports/services/exportWorkbooks';
import { useExchange } from '@/runtime/useExchange';
import { useTheme } from '@/theme';

import { useLastBackup } from '../hooks/useLastBackup';
import { exportBackup } from '../services/exportBackup';

function ShareIndicator({ isPending }: { isPending: boolean }): ReactElement {
  const { colors } = useTheme();
  if (isPending) return <ActivityIndicator color={colors.textSecondary} />;
  return <Icon icon={Share} tone="secondary" size={18} />;
}

type Props = { visible: boolean; onClose: () => void };

export function ExportSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const lastBackup = useLastBackup();
  // iOS presents the share sheet from this sheet, which therefore closes only afterwards.
  const collectionCommand = useExportCommand(exportCollection, onClose);
  const backupCommand = useExportCommand(exportBackup, onClose);

  return (
    <Sheet visible={visible} title={t('backup.export.title')} onClose={onClose}>
      <View>
        <DividedRows>
          <ReportRow report="insurance" onOpen={onClose} />
          <ReportRow report="sales" onOpen={onClose} />
          <ListRow
            icon={FileSpreadsheet}
            iconTone="gain"
            title={t('backup.export.spreadsheet')}
            subtitle={t('backup.export.spreadsheetDetail')}
            trailing={<ShareIndicator isPending={collectionCommand.isPending} />}
            onPress={() => collectionCommand.run(exchange)}
          />
          <ListRow
            icon={Archive}
            iconTone="watch"
            title={t('backup.export.backup')}
            subtitle={lastBackup?.label}
            trailing={<ShareIndicator isPending={backupCommand.isPending} />}
            onPress={() => backupCommand.run()}
          />
        </DividedRows>
      </View>
    </Sheet>
  );
}
