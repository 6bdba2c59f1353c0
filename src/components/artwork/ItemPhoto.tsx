import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { getThumbnailUrl, type PhotoSize } from './getThumbnailUrl';

type Props = { imageUrl: string; size: PhotoSize; imageStyle: ImageStyle; onLoad: () => void };

/** Covers its parent once the thumbnail, or else the original, has loaded. Key it by `imageUrl`. */
export function ItemPhoto({ imageUrl, size, imageStyle, onLoad }: Props): ReactElement {
  const styles = useStyles();
  const [url, setUrl] = useState(getThumbnailUrl(imageUrl, size));
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // A cached photo skips the fade, which would otherwise repeat on every scroll of a list.
  const showPhoto = ({ cacheType }: ImageLoadEventData): void => {
    opacity.set(cacheType === 'none' ? withTiming(1, TIMINGS.movement) : 1);
    onLoad();
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.ground, fadeStyle]}>
      <Image
        testID="item-photo"
        source={url}
        cachePolicy="memory-disk"
        contentFit="contain"
        onLoad={showPhoto}
        onError={() => setUrl(imageUrl)}
        style={imageStyle}
      />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.photoBackground,
  },
  tint: { backgroundColor: colors.photoTint },
}));
