import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { findPricingSet } from '@/domain/catalog/prices';
import { splitName } from '@/domain/catalog/splitName';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { isStandalone } from '@/domain/collection/ownedMinifigs';
import { AnalystPanels } from '@/features/investor/components/AnalystPanels';
import { InvestorOffer } from '@/features/investor/components/InvestorOffer';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { SeriesLink } from '@/features/series/components/SeriesLink';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { joinFacts } from '@/i18n/format';
import { getAddItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { getInitialPriceType } from '../getInitialPriceType';
import { DetailLayout } from './DetailLayout';
import { DetailTitle } from './DetailTitle';
import { MinifigSets } from './MinifigSets';
import { OwnershipRow } from './OwnershipRow';
import { PriceHeadline } from './PriceHeadline';
import type { MinifigDetailData } from '../hooks/useMinifigDetail';

export function MinifigDetail({ minifig, sets, copies }: MinifigDetailData): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [priceType, setPriceType] = useState(getInitialPriceType(minifig));
  const { shortName, description } = splitName(minifig.name);
  const pricingSet = findPricingSet(minifig, sets);
  const seriesNumber = sets.find((set) => set.isCollectibleFigure)?.seriesNumber;
  const ownedCount = sumQuantities(copies);
  const inSetsCount = sumQuantities(copies.filter((entry) => !isStandalone(entry)));
  const inSetsText = t(
    `minifigs.detail.${inSetsCount === ownedCount ? 'allInSets' : 'ownedInSets'}`,
    { count: inSetsCount },
  );

  return (
    <DetailLayout
      item={minifig}
      footer={
        <Button
          label={t(`catalog.detail.${ownedCount > 0 ? 'addAnother' : 'addToCollection'}`)}
          onPress={() => router.push(getAddItemHref(minifig))}
        />
      }
    >
      <DetailTitle
        name={shortName}
        description={description}
        badge={
          minifig.exclusive && (
            <Badge label={t('catalog.detail.exclusive')} tone="watch" icon={Star} />
          )
        }
        caption={
          <Typography variant="caption" tone="secondary">
            {joinFacts([
              minifig.bricklinkId,
              minifig.series,
              t(minifig.exclusive ? 'minifigs.detail.exclusiveNote' : 'minifigs.detail.kind'),
            ])}
          </Typography>
        }
      />
      <PriceHeadline item={minifig} priceType={priceType} onPriceTypeChange={setPriceType} />
      <SyncStatus />
      {minifig.isWithdrawn && <Banner variant="warning" message={t('minifigs.detail.withdrawn')} />}
      {ownedCount > 0 && (
        <OwnershipRow
          label={t('terms.ownedCount', { count: ownedCount })}
          note={inSetsCount > 0 ? { text: inSetsText, tone: 'secondary' } : null}
        />
      )}
      {!!seriesNumber && <SeriesLink seriesNumber={seriesNumber} />}
      <OwnedCopies item={minifig} />
      <MinifigSets sets={sets} />
      <InvestorOffer item={minifig} pricingSet={pricingSet} variant="card" />
      <AnalystPanels item={minifig} pricingSet={pricingSet} priceType={priceType} />
    </DetailLayout>
  );
}
