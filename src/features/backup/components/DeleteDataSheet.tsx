import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { Typography } from '@/components/ui/Typography';
import { useFormCommand } from '@/features/forms/useFormCommand';

import { useBackupExport, useLastBackupLabel } from '../hooks/useBackupExport';
import { deleteAllData } from '../services/replaceUserData';

type Props = { visible: boolean; onClose: () => void };

export function DeleteDataSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  const backupExport = useBackupExport();
  const deletion = useFormCommand<void, void>(deleteAllData, {
    isSingleUse: true,
    onSuccess: () => {
      onClose();
      showToast({ message: t('backup.deletion.done') });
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
            loading={backupExport.isPending}
            onPress={() => backupExport.run()}
          />
          <Button
            label={t('backup.deletion.confirm')}
            variant="destructive"
            loading={deletion.isPending}
            disabled={backupExport.isPending}
            onPress={() => deletion.run()}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
        </>
      }
    >
      {backupExport.error && <Banner variant="error" message={t('backup.exportFailed')} />}
      {deletion.errorMessage && <Banner variant="error" message={deletion.errorMessage} />}
      <Typography tone="secondary">{t('backup.deletion.message')}</Typography>
      <Typography variant="caption" tone="secondary">
        {t('backup.deletion.subscriptionNote')}
      </Typography>
      {lastBackupLabel !== undefined && (
        <Banner variant="warning" icon={Archive} message={lastBackupLabel} />
      )}
    </Sheet>
  );
}
