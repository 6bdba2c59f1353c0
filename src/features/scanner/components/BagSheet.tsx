import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/ui/announcements';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ItemHeader } from '@/components/ui/ItemHeader';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { dismissResult } from '../scannerStore';
import type { ScanResultOf } from '../scanResult';
import { BagPrices } from './BagPrices';
import { ChecklistButton } from './ChecklistButton';
import { OwnershipBadges } from './OwnershipBadges';

const PICTURE_SIZE = 96;

/** What a blind bag holds. */
export function BagSheet({
  result: { bagCode, name, item, seriesNumber },
}: {
  result: ScanResultOf<'bag'>;
}): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { openAddForm } = useScannerNavigation();
  useAnnouncement(name);

  if (!item) {
    return (
      <SheetPanel
        onClose={dismissResult}
        footer={<Button label={t('common.close')} variant="secondary" onPress={dismissResult} />}
      >
        <ItemHeader
          picture={
            <CatalogPicture
              item={{ kind: 'minifig', refId: bagCode.code, name }}
              size={PICTURE_SIZE}
            />
          }
          name={name}
          caption={bagCode.series}
        />
        <Banner message={t('scanner.bag.unlisted')} />
      </SheetPanel>
    );
  }

  return (
    <SheetPanel
      onClose={dismissResult}
      footer={
        <>
          <Button
            label={t('scanner.bag.add')}
            onPress={() => openAddForm(item, { source: 'collectiblePull' })}
          />
          <ButtonRow>
            {seriesNumber !== null && <ChecklistButton seriesNumber={seriesNumber} />}
            <Button label={t('scanner.bag.next')} variant="secondary" onPress={dismissResult} />
          </ButtonRow>
        </>
      }
    >
      <ItemHeader
        picture={<CatalogPicture item={item} size={PICTURE_SIZE} />}
        name={name}
        caption={bagCode.series}
        onPress={() => router.push(getItemPath(item))}
      >
        <OwnershipBadges item={item} showsUnowned />
      </ItemHeader>
      <BagPrices matchedItem={item} />
      <SyncStatus />
    </SheetPanel>
  );
}
