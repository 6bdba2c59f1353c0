import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentPosition, type SegmentPosition } from '@/components/ui/CardSegment';
import { ListCount } from '@/components/ui/ListCount';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { type CatalogItem, getItemKey, type ItemKind } from '@/domain/catalog/catalog';
import { createStyles } from '@/theme';

import type { SearchResult } from '../services/searchItems';

type Props<Item extends CatalogItem> = {
  kind: ItemKind;
  /** Undefined before the first search has finished. */
  result: SearchResult<Item> | undefined;
  renderItem: (item: Item, position: SegmentPosition) => ReactElement;
  /** Shown while there are no rows. */
  placeholder: ReactNode;
};

const NO_RESULT = { items: [], matchCount: 0, correctedQuery: null, isPartial: false };

/** The rows of a catalog search, with the number of matches and the number shown. */
export function ResultList<Item extends CatalogItem>({
  kind,
  result = NO_RESULT,
  renderItem,
  placeholder,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const { items, matchCount, correctedQuery, isPartial } = result;
  const counts = { count: matchCount, shownCount: items.length };
  const isTruncated = matchCount > items.length;
  const correctionNote = correctedQuery && t('catalog.search.corrected', { query: correctedQuery });
  const note = isPartial ? t('catalog.search.partial') : correctionNote;

  // A sync that only changes prices keeps the scroll position.
  const firstRefId = items[0]?.refId;
  useEffect(() => {
    list.current?.scrollToTop();
  }, [firstRefId, matchCount]);

  const header = (
    <View style={styles.header}>
      <ListCount
        count={t(`catalog.search.count.${kind}`, counts)}
        order={isTruncated ? t('catalog.search.shownCount', counts) : null}
      />
      {!!note && (
        <Typography variant="caption" tone="secondary">
          {note}
        </Typography>
      )}
    </View>
  );
  const footer = (
    <Typography variant="caption" tone="secondary" style={styles.footer}>
      {t('catalog.search.truncated', counts)}
    </Typography>
  );

  return (
    <VirtualList
      ref={list}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => renderItem(item, getSegmentPosition(index, items.length))}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={items.length > 0 ? header : null}
      ListFooterComponent={isTruncated ? footer : null}
      ListEmptyComponent={<>{placeholder}</>}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: 2, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, textAlign: 'center' },
}));
