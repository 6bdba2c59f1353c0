import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/theme';

import { PinnedFooter } from './PinnedFooter';
import { ScreenToastHost } from './Toast';
import { useScrollContentStyle } from './useScrollContentStyle';

type Props = {
  header?: ReactNode;
  /** Pinned under the content, clear of the home bar. */
  footer?: ReactNode;
  /** `false` for a screen that holds its own list; pad that with `useScrollContentStyle`. */
  scrollable?: boolean;
  /** Lets the content start under the status bar. `header` then has to position itself. */
  isEdgeToEdge?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  onScroll?: ScrollViewProps['onScroll'];
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  scrollable = true,
  isEdgeToEdge = false,
  refreshing = false,
  onRefresh,
  onScroll,
  scrollRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useScrollContentStyle();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <SafeAreaView
      edges={isEdgeToEdge ? ['left', 'right'] : ['top', 'left', 'right']}
      style={styles.screen}
    >
      {header}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[contentStyle, styles.scrollContent]}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          scrollEventThrottle={32}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                progressViewOffset={isEdgeToEdge ? insets.top : 0}
                tintColor={colors.textSecondary}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surface}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      <ScreenToastHost bottomInset={footer || hasTabBar ? 0 : insets.bottom} />
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  fixedContent: { flex: 1 },
}));
