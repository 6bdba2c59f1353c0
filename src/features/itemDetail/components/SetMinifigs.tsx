import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';

import { useSetMinifigs } from '../hooks/useSetMinifigs';

const COLLAPSED_ROW_COUNT = 6;

export function SetMinifigs({ setNumber }: { setNumber: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: entries = [] } = useSetMinifigs(setNumber);
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const figureCount = sumQuantities(entries);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <>
      <SectionHeader
        title={t('catalog.detail.minifigs', { count: figureCount })}
        action={visibleEntries.length < entries.length ? expandAction : undefined}
      />
      <View>
        {visibleEntries.map(({ minifig, quantity }, index) => (
          <CatalogItemRow
            key={minifig.refId}
            item={minifig}
            quantity={quantity}
            extra={
              minifig.exclusive && (
                <Badge label={t('catalog.detail.exclusive')} tone="watch" size="small" />
              )
            }
            {...getSegmentPosition(index, visibleEntries.length)}
          />
        ))}
      </View>
    </>
  );
}
