import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { useInputBoxStyle } from '@/components/ui/InputBox';
import { ListHeader } from '@/components/ui/ListHeader';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useHasCatalog, useIsFirstDownload } from '@/runtime/useSyncState';
import { createStyles } from '@/theme';

import { DiscoverToolbar } from './DiscoverToolbar';
import { GroupRail } from './GroupRail';
import { ListTabs } from './ListTabs';
import { useCatalogSetCount } from '../hooks/useCatalogSetCount';
import type { DiscoverList } from '../hooks/useDiscoverList';

export function DiscoverControls({ list }: { list: DiscoverList }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const boxStyle = useInputBoxStyle(false);
  const setCount = useCatalogSetCount();
  const hasCatalog = useHasCatalog();
  const isFirstDownload = useIsFirstDownload();
  // No control works without a catalog, and `DiscoverPlaceholder` reports the failed download.
  if (!hasCatalog && !isFirstDownload) return null;

  return (
    <ListHeader>
      <SyncStatus />
      <Touchable onPress={() => router.push('/search')} style={[boxStyle, styles.search]}>
        <Icon icon={Search} tone="secondary" />
        <Typography tone="secondary" numberOfLines={1} style={styles.searchLabel}>
          {setCount ? t('discover.searchCount', { count: setCount }) : t('discover.search')}
        </Typography>
      </Touchable>
      <GroupRail />
      <ListTabs value={list.name} onChange={list.selectList} />
      {list.highlights.length > 0 && <DiscoverToolbar list={list} />}
    </ListHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { minHeight: 48, gap: spacing.sm, paddingHorizontal: 14 },
  searchLabel: { flex: 1 },
}));
