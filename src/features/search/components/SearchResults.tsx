import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Action } from '@/components/ui/Button';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import type { ItemRow } from '@/components/ui/ItemRow';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { getItemKey, type CatalogItem, type ItemKind } from '@/domain/catalog/catalog';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { joinFacts } from '@/i18n/format';

import { CorrectionNote } from './CorrectionNote';
import { SearchPlaceholder } from './SearchPlaceholder';
import { useCatalogSearch } from '../hooks/useCatalogSearch';

/** Overrides a result's row, for a search that picks an item instead of opening it. */
export type RowPropsGetter = (item: CatalogItem) => Partial<ComponentProps<typeof ItemRow>>;

type Props = { kind: ItemKind; query: string; noMatchAction: Action; getRowProps?: RowPropsGetter };

export function SearchResults({ kind, query, noMatchAction, getRowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const list = useRef<FlashListRef<CatalogItem>>(null);
  const search = useCatalogSearch(kind, query);
  const items = search.data?.items ?? [];
  const holdings = usePortfolio().data?.unsoldHoldings;
  const ownedItemKeys = useMemo(
    () => new Set(holdings?.map(({ ownedItem }) => getItemKey(ownedItem))),
    [holdings],
  );

  useEffect(() => {
    list.current?.scrollToTop();
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <CatalogItemRow
          item={item}
          {...(item.kind === 'set' && {
            subtitle: joinFacts([item.refId, item.theme, String(item.year)]),
          })}
          extra={
            ownedItemKeys.has(getItemKey(item)) && (
              <Badge label={t('catalog.search.owned')} tone="accent" size="small" />
            )
          }
          {...getSegmentPosition(index, items.length)}
          {...getRowProps?.(item)}
        />
      )}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<CorrectionNote correctedQuery={search.data?.correctedQuery} />}
      ListEmptyComponent={
        <SearchPlaceholder search={search} query={query} action={noMatchAction} />
      }
    />
  );
}
