import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepHeading } from '@/components/ui/StepHeading';
import { showToast } from '@/components/ui/Toast';
import { countUnsoldItems, type UserData } from '@/domain/user/userData';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { ItemCountCard } from '@/features/portfolio/components/ItemCountCard';
import { useExportCommand } from '@/features/reports/hooks/useExportCommand';
import { i18n } from '@/i18n';
import { formatDate, joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { exportBackup } from '../services/exportBackup';
import type { RestorePreview } from '../services/pickBackup';
import { restoreBackup } from '../services/replaceUserData';

function describeRecords({ ownedItems, wishlists, badges }: UserData): string {
  const saleCount = ownedItems.filter((item) => item.sale).length;
  return joinFacts([
    saleCount > 0 && i18n.t('backup.restore.saleCount', { count: saleCount }),
    wishlists.length > 0 && i18n.t('backup.restore.wishlistCount', { count: wishlists.length }),
    badges.length > 0 && i18n.t('backup.restore.badgeCount', { count: badges.length }),
  ]);
}

export function RestoreReview({
  backup,
  currentData,
  onBack,
}: RestorePreview & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const hasCurrentData = currentData.ownedItems.length + currentData.wishItems.length > 0;
  const backupCommand = useExportCommand(exportBackup);
  const restoreCommand = useCommand(restoreBackup, {
    isSingleUse: true,
    onSuccess: () => {
      showToast({ message: t('backup.restore.done') });
      router.dismissTo('/');
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('backup.restoreTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t(hasCurrentData ? 'backup.restore.confirmReplacement' : 'backup.restore.confirm')}
          variant={hasCurrentData ? 'destructive' : 'primary'}
          loading={restoreCommand.isPending}
          disabled={backupCommand.isPending}
          onPress={() => restoreCommand.run(backup)}
        />
      }
    >
      {!hasCurrentData && (
        <StepHeading
          artwork={<BrickIllustration />}
          title={t('backup.restore.readyTitle')}
          message={t('backup.restore.readyMessage')}
        />
      )}
      <ItemCountCard
        icon={ArchiveRestore}
        title={t('backup.restore.backupTitle', { date: formatDate(backup.createdOn) })}
        subtitle={describeRecords(backup.data)}
        counts={countUnsoldItems(backup.data)}
      />
      {hasCurrentData && (
        <>
          <ItemCountCard
            icon={Smartphone}
            title={t('backup.restore.phoneTitle')}
            subtitle={describeRecords(currentData)}
            counts={countUnsoldItems(currentData)}
          />
          <Banner
            variant="warning"
            title={t('backup.restore.warningTitle')}
            message={t('backup.restore.warningMessage')}
          />
          <Button
            label={t('backup.restore.backUpFirst')}
            icon={Share}
            variant="secondary"
            loading={backupCommand.isPending}
            onPress={() => backupCommand.run()}
          />
        </>
      )}
    </Screen>
  );
}
