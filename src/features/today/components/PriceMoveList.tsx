import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeader } from '@/components/ui/ListHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { getItemKey } from '@/domain/catalog/catalog';
import type { ValueChange } from '@/domain/portfolio/valueChange';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useToday } from '@/runtime/useToday';

import { ChangeSummary } from './ChangeSummary';
import { PriceMoveRow } from './PriceMoveRow';
import { formatChangePeriod } from '../changeLabels';

export function PriceMoveList({ change }: { change: ValueChange }): ReactElement {
  const { t } = useTranslation();
  const period = formatChangePeriod(change.startDate, useToday());
  const { moves } = change;
  const extent = [moves.at(-1)?.changeCents ?? 0, moves[0]?.changeCents ?? 0] as const;

  return (
    <VirtualList
      data={moves}
      keyExtractor={({ item, condition }) => `${getItemKey(item)} ${condition}`}
      renderItem={({ item: move, index }) => (
        <PriceMoveRow move={move} extent={extent} {...getSegmentPosition(index, moves.length)} />
      )}
      ListHeaderComponent={
        <ListHeader>
          <SyncStatus />
          <ChangeSummary change={change} />
          {moves.length > 0 && (
            <SectionHeader
              title={t('today.changes.byItem')}
              trailing={
                <Typography variant="caption" tone="secondary">
                  {t('today.changes.movedCount', { count: moves.length })}
                </Typography>
              }
            />
          )}
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState
          artwork={<BadgedIllustration icon={TrendingUp} />}
          title={t('today.changes.noMoves.title')}
          message={t('today.changes.noMoves.message', { period })}
        />
      }
    />
  );
}
