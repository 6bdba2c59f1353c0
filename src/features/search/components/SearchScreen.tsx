import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { ITEM_KINDS, type ItemKind } from '@/domain/catalog/catalog';
import { getSearchTerms } from '@/domain/search/searchText';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { SearchLayout } from './SearchLayout';
import { SearchResults, type RowPropsGetter } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

type Props = {
  title?: string;
  initialQuery?: string;
  /** The default is the route's `kind` parameter. */
  initialKind?: ItemKind;
  getRowProps?: RowPropsGetter;
  onBack?: () => void;
};

export function SearchScreen({
  title,
  initialQuery = '',
  initialKind,
  getRowProps,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ItemKind>(
    initialKind ?? (params.kind === 'minifig' ? 'minifig' : 'set'),
  );
  const [query, setQuery] = useState(initialQuery);
  const kindOptions = ITEM_KINDS.map((value) => ({
    value,
    label: t(`catalog.search.kind.${value}`),
  }));
  const otherKind = kind === 'set' ? 'minifig' : 'set';
  const switchKindAction = {
    label: t(`catalog.search.switchTo.${otherKind}`),
    onPress: () => setKind(otherKind),
  };

  const controls = (
    <>
      <SearchField
        autoFocus
        value={query}
        onChangeText={setQuery}
        placeholder={t(`catalog.search.placeholder.${kind}`)}
      />
      <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
      <SyncStatus />
    </>
  );

  return (
    <SearchLayout
      header={<StackHeader title={title ?? t('catalog.search.title')} onBack={onBack} />}
      controls={controls}
    >
      {getSearchTerms(query).length > 0 ? (
        <SearchResults
          key={kind}
          kind={kind}
          query={query}
          noMatchAction={switchKindAction}
          getRowProps={getRowProps}
        />
      ) : (
        <SearchSuggestions kind={kind} onSelect={setQuery} />
      )}
    </SearchLayout>
  );
}
