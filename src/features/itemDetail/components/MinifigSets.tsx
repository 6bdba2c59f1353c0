import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { joinFacts } from '@/i18n/format';

const COLLAPSED_SET_COUNT = 5;

type Props = { sets: CatalogSet[] };

function isBundle({ category, collectibleKind }: CatalogSet): boolean {
  return (
    category === 'bundle' || collectibleKind === 'completeSeries' || collectibleKind === 'multipack'
  );
}

/** The sets that hold a figure, counted as the server counts them for `Minifig.exclusive`. */
export function MinifigSets({ sets }: Props): ReactElement {
  const { t } = useTranslation();
  const listedSets = sets.filter((set) => !set.isWithdrawn && set.category !== 'placeholder');
  if (listedSets.length === 0) return <Banner message={t('minifigs.detail.noSets')} />;

  return (
    <>
      <SetGroup kind="sets" sets={listedSets.filter((set) => !isBundle(set))} />
      <SetGroup kind="bundles" sets={listedSets.filter(isBundle)} />
    </>
  );
}

/** Lists the owned sets first, then the newest. */
function SetGroup({ kind, sets }: Props & { kind: 'sets' | 'bundles' }): ReactElement | null {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_SET_COUNT);
  const ownedCounts = useOwnedSetCounts();
  if (sets.length === 0) return null;

  const isOwned = (set: CatalogSet): boolean => ownedCounts?.has(set.refId) ?? false;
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
        title={t(`minifigs.detail.${kind}`, { count: sets.length })}
        action={rows.length < sets.length ? expandAction : undefined}
      />
      <View>
        {rows.map((set, index) => (
          <CatalogItemRow
            key={set.refId}
            item={set}
            subtitle={joinFacts([set.refId, String(set.year), set.seriesName ?? set.theme])}
            extra={
              <>
                {isOwned(set) && (
                  <Badge label={t('catalog.search.owned')} tone="accent" size="small" />
                )}
                <AnalystLine set={set} />
              </>
            }
            {...getSegmentPosition(index, rows.length)}
          />
        ))}
      </View>
    </>
  );
}
