import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { TextLink } from '@/components/ui/TextLink';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { ItemKind } from '@/domain/catalog/catalog';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

type Props = {
  kind: ItemKind;
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
};

export function CollectionHeader({ kind, query, onChangeQuery }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const searchLabel = t(`collection.search.${kind}`);
  const closeSearch = (): void => onChangeQuery(null);
  useAndroidBack(query === null ? undefined : closeSearch);

  if (query !== null) {
    return (
      <View style={styles.searchBar}>
        <View style={styles.field}>
          <SearchField
            value={query}
            onChangeText={onChangeQuery}
            placeholder={searchLabel}
            autoFocus={query === ''}
          />
        </View>
        <TextLink label={t('common.cancel')} onPress={closeSearch} />
      </View>
    );
  }
  return (
    <TabHeader
      title={t('navigation.collection')}
      actions={
        <>
          <IconButton icon={Search} label={searchLabel} onPress={() => onChangeQuery('')} />
          <IconButton
            icon={ChartPie}
            label={t('collection.insights')}
            onPress={() => router.navigate('/insights')}
          />
          <IconButton
            icon={Plus}
            label={t(`collection.add.${kind}`)}
            onPress={() => router.navigate({ pathname: '/search', params: { kind } })}
          />
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Matches the height of `TabHeader`, so that the list does not shift.
  searchBar: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
}));
