import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCount } from '@/components/ui/ListCount';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import {
  type ActiveFilter,
  ActiveFilterChips,
} from '@/features/catalog/components/ActiveFilterChips';
import { i18n } from '@/i18n';
import { createStyles } from '@/theme';

import { DiscoverFilterSheet } from './DiscoverFilterSheet';
import type { DiscoverList } from '../hooks/useDiscoverList';

function listActiveFilters({ filter, updateFilter }: DiscoverList): ActiveFilter[] {
  const { theme, verdictCode, isUnownedOnly } = filter;
  return [
    { label: theme, removal: { theme: null } },
    {
      label: verdictCode && i18n.t(`terms.verdict.${verdictCode}`),
      removal: { verdictCode: null },
    },
    {
      label: isUnownedOnly && i18n.t('discover.filter.unowned'),
      removal: { isUnownedOnly: false },
    },
  ].flatMap(({ label, removal }) =>
    label ? { label, onRemove: () => updateFilter(removal) } : [],
  );
}

/** The count and order of a list that has sets, and its filter. */
export function DiscoverToolbar({ list }: { list: DiscoverList }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const activeFilters = listActiveFilters(list);
  const totalText = t('terms.setCount', { count: list.highlights.length });
  const matchText = t('discover.filter.matchCount', { matchCount: list.rows.length, totalText });

  return (
    <View style={[styles.toolbar, activeFilters.length > 0 && styles.toolbarWithChips]}>
      <View style={styles.row}>
        <ListCount
          count={activeFilters.length > 0 ? matchText : totalText}
          order={t(`discover.order.${list.name}`)}
        />
        <Touchable onPress={() => setIsFilterOpen(true)} style={styles.filterButton}>
          <Icon icon={SlidersHorizontal} tone="accent" size={16} />
          <Typography variant="captionStrong" tone="accent">
            {t('collection.filter.title')}
          </Typography>
        </Touchable>
      </View>
      <ActiveFilterChips filters={activeFilters} />
      {isFilterOpen && <DiscoverFilterSheet list={list} onClose={() => setIsFilterOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  toolbar: { marginTop: -spacing.md, marginBottom: -10 },
  toolbarWithChips: { marginBottom: -spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  filterButton: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
