import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { DoubleTapGuard } from '@/features/forms/components/DoubleTapGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { useExportCommand } from '@/features/reports/hooks/useExportCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { useLastBackup } from '../hooks/useLastBackup';
import { exportBackup } from '../services/exportBackup';
import { deleteAllData } from '../services/replaceUserData';

type Props = { visible: boolean; onClose: () => void };

export function DeleteDataSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const lastBackup = useLastBackup();
  const backupCommand = useExportCommand(exportBackup);
  const deleteCommand = useFormCommand<void, void>(deleteAllData, {
    isSingleUse: true,
    onSuccess: () => {
      onClose();
      // The tabs redirect to onboarding, which the deletion has reset.
      router.dismissTo('/');
    },
  });

  return (
    <Sheet
      visible={visible}
      title={t('backup.deletion.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('backup.deletion.backUpFirst')}
            icon={Share}
            loading={backupCommand.isPending}
            onPress={() => backupCommand.run()}
          />
          <DoubleTapGuard>
            <Button
              label={t('backup.deletion.confirm')}
              variant="destructive"
              loading={deleteCommand.isPending}
              disabled={backupCommand.isPending}
              onPress={() => deleteCommand.run()}
            />
          </DoubleTapGuard>
          <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
        </>
      }
    >
      {backupCommand.error && <Banner variant="error" message={t('reports.exportFailed')} />}
      {deleteCommand.errorMessage && (
        <Banner variant="error" message={deleteCommand.errorMessage} />
      )}
      <Typography tone="secondary">{t('backup.deletion.message')}</Typography>
      <Typography variant="caption" tone="secondary">
        {t('backup.deletion.subscriptionNote')}
      </Typography>
      {lastBackup && (
        <Banner
          variant="warning"
          icon={Archive}
          title={lastBackup.label}
          message={t(
            lastBackup.exists ? 'backup.deletion.checkBackup' : 'backup.deletion.onlyCopy',
          )}
        />
      )}
    </Sheet>
  );
}
