import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { ITEM_KINDS, type ItemKind } from '@/domain/catalog';
import { getSearchTerms } from '@/domain/searchText';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { createStyles } from '@/theme';

import { SearchResults, type RowPropsGetter } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

type Props = { title?: string; getRowProps?: RowPropsGetter };

export function SearchScreen({ title, getRowProps }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ItemKind>(params.kind === 'minifig' ? 'minifig' : 'set');
  const [query, setQuery] = useState('');
  const kindOptions = ITEM_KINDS.map((value) => ({
    value,
    label: t(`catalog.search.kind.${value}`),
  }));

  return (
    <KeyboardSafeView>
      <Screen
        scrollable={false}
        header={<StackHeader title={title ?? t('catalog.search.title')} />}
      >
        <View style={styles.controls}>
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t(`catalog.search.placeholder.${kind}`)}
          />
          <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
          <SyncStatus />
        </View>
        {getSearchTerms(query).length > 0 ? (
          <SearchResults key={kind} kind={kind} query={query} getRowProps={getRowProps} />
        ) : (
          <SearchSuggestions kind={kind} onSelect={setQuery} />
        )}
      </Screen>
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
