import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { LIST_LAYOUTS, type ListLayout } from '@/domain/user/settings';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { saveSettings } from '@/runtime/saveSettings';
import { useSetting } from '@/runtime/useSetting';
import { createStyles } from '@/theme';

const LAYOUT_ICONS = { grid: LayoutGrid, list: List };

/** Switches the stored layout of the collection. A compact screen shows only the other one's icon. */
export function LayoutToggle(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const saveCommand = useCommand(saveSettings);
  const layout = useSetting('collectionLayout');
  const nextLayout: ListLayout = layout === 'list' ? 'grid' : 'list';
  const shownLayouts = useIsCompact() ? [nextLayout] : LIST_LAYOUTS;
  return (
    <Touchable
      accessibilityLabel={t(`collection.showAs.${nextLayout}`)}
      onPress={() => saveCommand.run({ collectionLayout: nextLayout })}
      style={styles.target}
    >
      <View style={styles.track}>
        {shownLayouts.map((option) => (
          <View key={option} style={[styles.option, option === layout && styles.selected]}>
            <Icon
              icon={LAYOUT_ICONS[option]}
              tone={option === layout ? 'primary' : 'secondary'}
              size={17}
            />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, touchTarget }) => ({
  target: { minWidth: touchTarget, minHeight: touchTarget, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    width: 33,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
