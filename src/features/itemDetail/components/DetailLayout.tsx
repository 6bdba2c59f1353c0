import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getArtworkBackground } from '@/components/artwork/selectArtwork';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { WishButton } from '@/features/wishlists/components/WishButton';
import { createStyles, useTheme } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { MarketLinks } from './MarketLinks';
import { useHeroHeight } from '../hooks/useHeroHeight';

/** The height that the header covers below the status bar. */
export const HEADER_HEIGHT = 64;

type Props = {
  item: CatalogItem;
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** A full-width picture of `item`, under a header that becomes opaque once it is scrolled out. */
export function DetailLayout({ item, children, ...screenProps }: Props): ReactElement {
  const styles = useStyles();
  const { colors, radii } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const heroHeight = useHeroHeight();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeroHidden ? 1 : 0, TIMINGS.feedback),
  }));
  const backgroundColor = getArtworkBackground(item, colors.surface);

  return (
    <Screen
      {...screenProps}
      isEdgeToEdge
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onScroll={({ nativeEvent }) =>
        setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - HEADER_HEIGHT)
      }
      header={
        <View style={[styles.header, { paddingTop }]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.headerFill, fadeStyle]} />
          <StackHeader title={isHeroHidden ? item.name : ''} actions={<WishButton item={item} />} />
        </View>
      }
    >
      <View style={[styles.hero, { height: paddingTop + heroHeight, paddingTop, backgroundColor }]}>
        <CatalogPicture item={item} size="hero" radius={radii.valueCard} />
      </View>
      {children}
      <MarketLinks item={item} />
      <SimulatedPricesNote />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerFill: { backgroundColor: colors.background },
  hero: {
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.gutter,
    borderBottomLeftRadius: radii.valueCard,
    borderBottomRightRadius: radii.valueCard,
    // Separates the picture from the light background, which has almost the same colour.
    boxShadow: `0 1px 0 ${colors.border}`,
  },
}));
