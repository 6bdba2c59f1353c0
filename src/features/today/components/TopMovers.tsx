import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PriceMove } from '@/domain/portfolio/dailyChange';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { MoverRow } from './MoverRow';
import { useChangeDayLabel } from '../hooks/useChangeDayLabel';

const TOP_MOVER_COUNT = 5;

export function TopMovers({ moves }: { moves: PriceMove[] }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const day = useChangeDayLabel();
  const topMoves = moves.slice(0, TOP_MOVER_COUNT);
  const { data: histories } = usePriceHistories(topMoves.map(({ item }) => item.refId));

  if (moves.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={Activity}
          title={t('today.movers.noneTitle')}
          subtitle={t('today.movers.none', { day })}
        />
      </RowGroup>
    );
  }

  const seeAllAction = { label: t('common.seeAll'), onPress: () => router.push('/movers') };
  return (
    <>
      <SectionHeader
        title={t('today.movers.title')}
        action={moves.length > TOP_MOVER_COUNT ? seeAllAction : undefined}
      />
      <View>
        {topMoves.map((move, index) => (
          <MoverRow
            key={move.item.refId}
            move={move}
            history={histories?.get(move.item.refId)}
            {...getSegmentPosition(index, topMoves.length)}
          />
        ))}
      </View>
    </>
  );
}
