import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPhoto } from '@/components/artwork/ItemPhoto';
import { mixColors } from '@/components/artwork/mixColors';
import { selectArtwork, type ArtworkSubject } from '@/components/artwork/selectArtwork';
import { useTheme } from '@/theme';

const TINT_RATIO = 0.15;

type Props = {
  item: ArtworkSubject & { imageUrl?: string | null };
  /** The side of a square in points. `tile` and `hero` fill the parent; `hero` has a large photo. */
  size?: number | 'tile' | 'hero';
  radius?: number;
  /** The space above the image in points, for a frame that extends under the status bar. */
  topInset?: number;
  /** Omits the artwork's tinted background. */
  isFrameless?: boolean;
};

/** An item's photo. Its artwork shows until the photo has loaded, and stays if it never does. */
export function CatalogPicture({
  item,
  size = 52,
  radius,
  topInset,
  isFrameless,
}: Props): ReactElement {
  const { colors, radii } = useTheme();
  // Holds the URL, not a flag, because a list recycles this component for other items.
  const [loadedUrl, setLoadedUrl] = useState('');
  const { imageUrl } = item;
  const { image, tint } = selectArtwork(item);
  const side = typeof size === 'number' ? size : '100%';
  const margin = isFrameless ? 0 : '6%';
  const imageStyle = {
    position: 'absolute',
    top: topInset ?? margin,
    right: margin,
    bottom: margin,
    left: margin,
  } as const;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: side, height: side, borderRadius: radius ?? radii.thumbnail },
        !isFrameless && { backgroundColor: mixColors(colors.surface, tint, TINT_RATIO) },
      ]}
    >
      {/* Android fades each layer of a pressed row separately, so it would show through. */}
      {loadedUrl !== imageUrl && (
        <Image
          testID="item-artwork"
          source={image}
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

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
