import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/ui/announcements';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ItemHeader } from '@/components/ui/ItemHeader';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useBuyAdvice } from '@/features/catalog/hooks/useBuyAdvice';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { VerdictCases } from '@/features/investor/components/VerdictCases';
import { OfferPriceField } from '@/features/offers/components/OfferPriceField';
import { VerdictBanner } from '@/features/offers/components/VerdictBanner';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';
import { getAddWishHref, getItemPath, getProfitCheckHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { useScannerNavigation } from '../hooks/useScannerNavigation';
import { useShelfPrice } from '../hooks/useShelfPrice';
import { dismissResult } from '../scannerStore';
import { OwnershipBadges } from './OwnershipBadges';
import { ShelfOutcome } from './ShelfOutcome';
import { VerdictMetrics } from './VerdictMetrics';

/** `matchedSet` is the set as it was when it matched. The sheet follows a later sync. */
export function VerdictSheet({ matchedSet }: { matchedSet: CatalogSet }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { openAddForm } = useScannerNavigation();
  const isCompact = useIsCompact();
  const set = useCatalogItem('set', matchedSet.refId).data ?? matchedSet;
  const { shelfCents, fieldProps } = useShelfPrice(set.refId);
  const advice = useBuyAdvice(set, shelfCents);
  // Above the keyboard there is room only for the price and its verdict.
  const isExpanded = !useIsKeyboardVisible();
  useAnnouncement(`${set.name}: ${t(`terms.verdict.${advice.code}`)}`);

  const priceCents = shelfCents ?? undefined;
  const wishHref = getAddWishHref(set, { priceCents: advice.buyLimitCents ?? undefined });
  const actions = (
    <>
      <Button
        label={t('scanner.verdict.addToCollection')}
        onPress={() => openAddForm(set, { priceCents })}
      />
      <ButtonRow>
        <Button
          label={t('scanner.verdict.addToWishlist')}
          variant="secondary"
          onPress={() => router.push(wishHref)}
        />
        <Button
          label={t('scanner.verdict.profitCheck')}
          variant="secondary"
          onPress={() => router.push(getProfitCheckHref(set.refId, priceCents))}
        />
      </ButtonRow>
    </>
  );

  return (
    <SheetPanel onClose={dismissResult} footer={isExpanded && actions}>
      {isExpanded && (
        <ItemHeader
          picture={<CatalogPicture item={set} size={isCompact ? 44 : 60} />}
          name={set.name}
          caption={joinFacts([getItemCaption(set), set.status && t(`terms.status.${set.status}`)])}
          onPress={() => router.push(getItemPath(set))}
        >
          <OwnershipBadges item={set} />
        </ItemHeader>
      )}
      <VerdictBanner advice={advice} />
      {isExpanded && <VerdictMetrics set={set} />}
      <OfferPriceField set={set} label={t('offers.shelfPrice')} {...fieldProps} />
      <ShelfOutcome set={set} shelfCents={shelfCents} />
      {isExpanded && (
        <>
          <VerdictCases set={set} />
          <SyncStatus />
        </>
      )}
    </SheetPanel>
  );
}
