import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { createStyles } from '@/theme';

import { type ActiveFilter, ActiveFilterChips } from './ActiveFilterChips';
import { LayoutToggle } from './LayoutToggle';

type Props = {
  sortChip: ReactNode;
  activeFilters: ActiveFilter[];
  onOpenFilters: () => void;
  trailing?: ReactNode;
};

/** The sort, filter and layout controls of an `ItemList`, over a chip for each active filter. */
export function ListToolbar({
  sortChip,
  activeFilters,
  onOpenFilters,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        {sortChip}
        <View style={styles.filter}>
          <Chip
            label={t('collection.filter.title')}
            icon={SlidersHorizontal}
            onPress={onOpenFilters}
          />
        </View>
        <LayoutToggle />
        {trailing}
      </View>
      <ActiveFilterChips filters={activeFilters} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // A chip's touch target extends beyond its outline.
  toolbar: { marginVertical: -spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  filter: { marginRight: 'auto' },
}));
