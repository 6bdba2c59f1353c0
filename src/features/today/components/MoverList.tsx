import { FlashList } from '@shopify/flash-list';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeader } from '@/components/ui/ListHeader';
import { Typography } from '@/components/ui/Typography';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { MoverRow } from './MoverRow';
import { useChangeDayLabel } from '../hooks/useChangeDayLabel';
import { useDailyMoves } from '../hooks/useDailyMoves';

export function MoverList({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const day = useChangeDayLabel();
  const { moves } = useDailyMoves(portfolio);
  const { data: histories } = usePriceHistories(moves.map(({ item }) => item.refId));

  return (
    <FlashList
      data={moves}
      keyExtractor={({ item }) => item.refId}
      renderItem={({ item: move, index }) => (
        <MoverRow
          move={move}
          history={histories?.get(move.item.refId)}
          {...getSegmentPosition(index, moves.length)}
        />
      )}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <ListHeader>
          <SyncStatus />
          {moves.length > 0 && (
            <Typography variant="caption" tone="secondary">
              {t('today.movers.summary', { count: moves.length, day })}
            </Typography>
          )}
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState
          artwork={<BadgedIllustration icon={TrendingUp} />}
          title={t('today.movers.noneTitle')}
          message={t('today.movers.none', { day })}
        />
      }
    />
  );
}
