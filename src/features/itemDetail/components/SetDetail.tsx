import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { useBuyAdvice } from '@/features/catalog/hooks/useBuyAdvice';
import { AnalystPanels } from '@/features/investor/components/AnalystPanels';
import { VerdictBanner } from '@/features/offers/components/VerdictBanner';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { useItemHoldings } from '@/features/portfolio/hooks/useItemHoldings';
import { useOwnedCount } from '@/features/portfolio/hooks/useOwnedCounts';
import { SeriesLink } from '@/features/series/components/SeriesLink';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { getAddItemHref, getProfitCheckHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { getInitialPriceType } from '../getInitialPriceType';
import { BrickScoreCard } from './BrickScoreCard';
import { DetailLayout, HEADER_HEIGHT } from './DetailLayout';
import { DetailTitle } from './DetailTitle';
import { PredictionCard } from './PredictionCard';
import { PriceHeadline } from './PriceHeadline';
import { PriceHistoryCard } from './PriceHistoryCard';
import { SetCaption } from './SetCaption';
import { SetFacts } from './SetFacts';
import { SetMinifigs } from './SetMinifigs';
import { SetOwnership } from './SetOwnership';

export function SetDetail({ set }: { set: CatalogSet }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const holdings = useItemHoldings(set);
  const ownedCount = useOwnedCount(set) ?? 0;
  const [priceType, setPriceType] = useState(getInitialPriceType(set));
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const copiesRef = useRef<View>(null);
  const advice = useBuyAdvice(set, null, priceType);

  function scrollToCopies(): void {
    copiesRef.current?.measure((_, y) => scrollRef.current?.scrollTo({ y: y - headerBottom }));
  }

  return (
    <DetailLayout
      item={set}
      scrollRef={scrollRef}
      footer={
        <ButtonRow>
          <Button
            label={t('catalog.detail.profitCheck')}
            variant="secondary"
            onPress={() => router.push(getProfitCheckHref(set.refId))}
          />
          <Button
            label={t(`catalog.detail.${ownedCount > 0 ? 'addAnother' : 'addToCollection'}`)}
            onPress={() => router.push(getAddItemHref(set))}
          />
        </ButtonRow>
      }
    >
      <DetailTitle
        name={set.name}
        badge={<VerdictBadge advice={advice} />}
        caption={<SetCaption set={set} />}
      />
      <PriceHeadline item={set} priceType={priceType} onPriceTypeChange={setPriceType} />
      <SyncStatus />
      {set.isWithdrawn && <Banner variant="warning" message={t('catalog.detail.withdrawn')} />}
      <SetOwnership
        set={set}
        holdings={holdings}
        ownedCount={ownedCount}
        onPress={scrollToCopies}
      />
      {set.seriesNumber !== null && <SeriesLink seriesNumber={set.seriesNumber} />}
      <PriceHistoryCard set={set} priceType={priceType} />
      <SetFacts set={set} />
      {advice.code !== 'LOW_DATA' && <VerdictBanner advice={advice} />}
      <SetMinifigs setNumber={set.refId} priceType={priceType} />
      {set.valuation && <BrickScoreCard valuation={set.valuation} />}
      <PredictionCard set={set} priceType={priceType} />
      <AnalystPanels item={set} priceType={priceType} />
      {holdings.length > 0 && (
        <View ref={copiesRef} collapsable={false} style={styles.copies}>
          <OwnedCopies item={set} />
        </View>
      )}
    </DetailLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({ copies: { gap: spacing.md } }));
