import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCount } from '@/components/ui/ListCount';
import { ListHeader } from '@/components/ui/ListHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import type { GroupKind } from '@/domain/completion/setGroups';
import { filterBySearch } from '@/domain/search/filterBySearch';
import { getSearchTerms, getSearchText } from '@/domain/search/searchText';
import { ItemList } from '@/features/catalog/components/ItemList';

import { CatalogReadFallback } from './CatalogReadFallback';
import { GroupRow } from './GroupRow';
import { useSetGroups } from '../hooks/useSetGroups';

/** Every theme, or every series. */
export function GroupListScreen({ kind }: { kind: GroupKind }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const read = useSetGroups(kind);
  const groups = filterBySearch(read.data ?? [], getSearchTerms(query), ({ key, name, cover }) =>
    getSearchText([key, name, cover.theme]),
  );

  return (
    <Screen scrollable={false} header={<StackHeader title={t(`completion.${kind}.title`)} />}>
      <ItemList
        layout="list"
        items={groups}
        keyExtractor={({ key }) => key}
        renderItem={(group, position) => <GroupRow group={group} {...position} />}
        header={
          <ListHeader>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t(`completion.${kind}.search`)}
            />
            {groups.length > 0 && (
              <ListCount
                count={t(`completion.${kind}.count`, { count: groups.length })}
                order={groups[0]?.ownedCount ? t('completion.ownFirst') : null}
              />
            )}
          </ListHeader>
        }
        placeholder={
          read.data ? (
            <EmptyState
              artwork={<BrickIllustration scene="scattered" />}
              title={t(`completion.${kind}.noResults`)}
              message={t('completion.noResults')}
              action={{ label: t('completion.showAll'), onPress: () => setQuery('') }}
            />
          ) : (
            <CatalogReadFallback read={read} skeleton={<ListSkeleton />} />
          )
        }
      />
    </Screen>
  );
}
