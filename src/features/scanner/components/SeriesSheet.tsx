import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/ui/announcements';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ItemHeader } from '@/components/ui/ItemHeader';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { dismissResult } from '../scannerStore';
import type { ScanResultOf } from '../scanResult';
import { ChecklistButton } from './ChecklistButton';
import { VerdictMetrics } from './VerdictMetrics';

type Props = { result: ScanResultOf<'series'>; onScanBag?: () => void };

/** A blind-packed series, whose barcode does not tell which figure is inside. */
export function SeriesSheet({ result, onScanBag }: Props): ReactElement {
  const { t } = useTranslation();
  const { openAddForm } = useScannerNavigation();
  const { seriesNumber, name, pack, hasBagCodes } = result;
  useAnnouncement(name);

  return (
    <SheetPanel
      onClose={dismissResult}
      footer={
        <>
          <ChecklistButton seriesNumber={seriesNumber} variant="primary" />
          {pack && (
            <Button
              label={t('scanner.series.addPack')}
              variant="secondary"
              onPress={() => openAddForm(pack)}
            />
          )}
        </>
      }
    >
      <ItemHeader
        picture={
          <CatalogPicture item={pack ?? { kind: 'minifig', refId: seriesNumber }} size={72} />
        }
        name={name}
        caption={joinFacts([
          pack?.collectibleKind === 'multipack' ? pack.name : seriesNumber,
          t('scanner.series.unopened'),
        ])}
      />
      {hasBagCodes ? (
        <Banner
          icon={QrCode}
          title={t('scanner.series.question')}
          message={t('scanner.series.withCodes')}
          onPress={onScanBag}
        />
      ) : (
        <Banner title={t('scanner.series.question')} message={t('scanner.series.withoutCodes')} />
      )}
      {pack && <VerdictMetrics set={pack} />}
      <SyncStatus />
    </SheetPanel>
  );
}
