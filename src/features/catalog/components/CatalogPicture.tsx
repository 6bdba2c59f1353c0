import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPhoto } from '@/components/artwork/ItemPhoto';
import {
  getArtworkBackground,
  selectArtwork,
  type ArtworkSubject,
} from '@/components/artwork/selectArtwork';
import { useTheme } from '@/theme';

type Props = {
  item: ArtworkSubject & { imageUrl?: string | null };
  /** The side of a square in points. `tile` and `hero` fill the parent; `hero` has a large photo. */
  size?: number | 'tile' | 'hero';
  radius?: number;
  /** Omits the artwork's tinted background. */
  isFrameless?: boolean;
};

/** An item's photo. Its artwork shows until the photo has loaded, and stays if it never does. */
export function CatalogPicture({ item, size = 52, radius, isFrameless }: Props): ReactElement {
  const { colors, radii } = useTheme();
  // Holds the URL, not a flag, because a list recycles this component for other items.
  const [loadedUrl, setLoadedUrl] = useState('');
  const { imageUrl } = item;
  const side = typeof size === 'number' ? size : '100%';
  const imageStyle = isFrameless ? styles.fullImage : styles.insetImage;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: side, height: side, borderRadius: radius ?? radii.thumbnail },
        !isFrameless && { backgroundColor: getArtworkBackground(item, colors.surface) },
      ]}
    >
      {/* Android fades each layer of a pressed row separately, so it would show through. */}
      {loadedUrl !== imageUrl && (
        <Image
          testID="item-artwork"
          source={selectArtwork(item)}
          recyclingKey={item.refId}
          cachePolicy="memory"
          contentFit="contain"
          style={imageStyle}
        />
      )}
      {!!imageUrl && (
        <ItemPhoto
          key={imageUrl}
          imageUrl={imageUrl}
          size={size === 'hero' ? 'large' : 'small'}
          imageStyle={imageStyle}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  fullImage: { width: '100%', height: '100%' },
  insetImage: { width: '88%', height: '88%' },
});
