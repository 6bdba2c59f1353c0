import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/ui/announcements';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ItemHeader } from '@/components/ui/ItemHeader';
import { SheetPanel } from '@/components/ui/SheetPanel';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getVerdict } from '@/domain/valuation/verdict';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { VerdictBanner } from '@/features/catalog/components/VerdictBanner';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { formatVerdictReason } from '@/features/catalog/verdictReason';
import { VerdictCases } from '@/features/investor/components/VerdictCases';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';
import { getAddWishHref, getItemPath, getProfitCheckHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { dismissResult } from '../scannerStore';
import { OwnershipBadges } from './OwnershipBadges';
import { VerdictMetrics } from './VerdictMetrics';

type Props = {
  /** As it was when it matched. The sheet follows a later sync. */
  matchedSet: CatalogSet;
  /** A notice above the verdict. */
  children?: ReactNode;
};

export function VerdictSheet({ matchedSet, children }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { openAddForm } = useScannerNavigation();
  const exchange = useExchange();
  const set = useCatalogItem('set', matchedSet.refId).data ?? matchedSet;
  const verdict = getVerdict(set, exchange);
  useAnnouncement(`${set.name}: ${t(`terms.verdict.${verdict.code}`)}`);

  return (
    <SheetPanel
      onClose={dismissResult}
      footer={
        <>
          <Button label={t('scanner.verdict.addToCollection')} onPress={() => openAddForm(set)} />
          <ButtonRow>
            <Button
              label={t('scanner.verdict.addToWishlist')}
              variant="secondary"
              onPress={() => router.push(getAddWishHref(set))}
            />
            <Button
              label={t('scanner.verdict.profitCheck')}
              variant="secondary"
              onPress={() => router.push(getProfitCheckHref(set.refId))}
            />
          </ButtonRow>
        </>
      }
    >
      <ItemHeader
        picture={<CatalogPicture item={set} size={60} />}
        name={set.name}
        caption={joinFacts([getItemCaption(set), set.status && t(`terms.status.${set.status}`)])}
        onPress={() => router.push(getItemPath(set))}
      >
        <OwnershipBadges item={set} />
      </ItemHeader>
      {children}
      <VerdictBanner code={verdict.code} reason={formatVerdictReason(verdict, exchange.currency)} />
      <VerdictMetrics set={set} />
      <VerdictCases set={set} />
      <SyncStatus />
    </SheetPanel>
  );
}
