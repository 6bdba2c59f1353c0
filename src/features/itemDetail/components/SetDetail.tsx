import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { SetAnalystPanels } from '@/features/investor/components/SetAnalystPanels';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { WishButton } from '@/features/wishlists/components/WishButton';
import { getAddItemHref, getProfitCheckHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { BrickScoreCard } from './BrickScoreCard';
import { PredictionCard } from './PredictionCard';
import { PriceCard } from './PriceCard';
import { SetMinifigs } from './SetMinifigs';
import { SET_PICTURE_HEIGHT, SetSummary } from './SetSummary';

/** The scroll offset at which the set's name has passed under the header. */
const NAME_SCROLL_OFFSET = SET_PICTURE_HEIGHT + 40;

export function SetDetail({ set }: { set: CatalogSet }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const [isNameHidden, setIsNameHidden] = useState(false);

  return (
    <Screen
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onScroll={({ nativeEvent }) =>
        setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
      }
      header={
        <StackHeader
          title={isNameHidden ? set.name : set.refId}
          actions={<WishButton item={set} />}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label={t('catalog.detail.profitCheck')}
            variant="secondary"
            onPress={() => router.push(getProfitCheckHref(set.refId))}
          />
          <Button
            label={t('catalog.detail.addToCollection')}
            onPress={() => router.push(getAddItemHref(set))}
          />
        </ButtonRow>
      }
    >
      <SetSummary set={set} />
      <SyncStatus />
      {set.isWithdrawn && <Banner variant="warning" message={t('catalog.detail.withdrawn')} />}
      <PriceCard set={set} />
      <OwnedCopies item={set} />
      {set.valuation && <BrickScoreCard set={set} valuation={set.valuation} />}
      {set.valuation && <PredictionCard set={set} comparableNumbers={set.valuation.comparables} />}
      <SetAnalystPanels set={set} />
      <SetMinifigs setNumber={set.refId} />
      <SimulatedPricesNote />
    </Screen>
  );
}
