import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import type { MinifigCopies } from '@/domain/collection/ownedMinifigs';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { joinFacts } from '@/i18n/format';

const COLLAPSED_SET_COUNT = 5;

type Props = { sets: CatalogSet[]; copies: MinifigCopies[] };

/** The sets that hold a figure: the owned ones first, then the newest. */
export function MinifigSets({ sets, copies }: Props): ReactElement {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_SET_COUNT);
  if (sets.length === 0) return <Banner message={t('minifigs.detail.noSets')} />;

  const ownedSetNumbers = new Set(copies.map(({ setNumber }) => setNumber));
  const isOwned = (set: CatalogSet): boolean => ownedSetNumbers.has(set.refId);
  const rows = [...sets]
    .sort(
      (first, second) =>
        Number(isOwned(second)) - Number(isOwned(first)) || second.year - first.year,
    )
    .slice(0, maxRowCount);
  const expandAction = { label: t('common.seeAll'), onPress: () => setMaxRowCount(Infinity) };

  return (
    <>
      <SectionHeader
        title={t('minifigs.detail.sets', { count: sets.length })}
        action={rows.length < sets.length ? expandAction : undefined}
      />
      <View>
        {rows.map((set, index) => (
          <CatalogItemRow
            key={set.refId}
            item={set}
            subtitle={joinFacts([
              set.refId,
              set.category === 'bundle' ? t('minifigs.detail.bundle') : set.theme,
              String(set.year),
            ])}
            extra={
              isOwned(set) && <Badge label={t('catalog.search.owned')} tone="accent" size="small" />
            }
            {...getSegmentPosition(index, rows.length)}
          />
        ))}
      </View>
    </>
  );
}
