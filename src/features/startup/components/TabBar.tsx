import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TAB_LIST_ROLE } from '@/components/ui/tabListRole';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, useTheme } from '@/theme';

/** Four tabs around the Scan button. Use as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const router = useGuardedRouter();
  const { spacing } = useTheme();
  const { t } = useTranslation();

  function renderTab(routeName: string, icon: LucideIcon): ReactElement | null {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];
    const tone = isSelected ? 'accent' : 'secondary';

    const selectTab = (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };

    return (
      <Touchable
        accessibilityRole="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon icon={icon} tone={tone} size={24} />
        <Typography variant="micro" tone={tone} numberOfLines={1} allowFontScaling={false}>
          {descriptors[route.key]?.options.title}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {renderTab('index', House)}
      {renderTab('collection', Layers)}
      <Touchable
        accessibilityLabel={t('common.scan')}
        onPress={() => router.push('/scan')}
        style={styles.scanButton}
      >
        <Icon icon={ScanLine} tone="brand" size={26} />
      </Touchable>
      {renderTab('discover', Compass)}
      {renderTab('wishlists', Heart)}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  scanButton: {
    width: 52,
    height: 52,
    marginHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 3px 0 ${colors.brandShade}`,
  },
}));
