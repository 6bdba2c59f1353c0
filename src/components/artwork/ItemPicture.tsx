import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { getArtworkColors } from './brickScenes';
import { ItemArtwork, type ArtworkSubject } from './ItemArtwork';
import { mixColors } from './mixColors';

const ARTWORK_SCALES = { set: 0.7, minifig: 0.8 };
const PHOTO_MARGIN_SCALE = 0.06;

type Props = ArtworkSubject & {
  imageUrl?: string | null;
  /** The side of a square in points. `tile` and `hero` fill the parent. */
  size?: number | 'tile' | 'hero';
  /** Omits the artwork's tinted background. */
  isFrameless?: boolean;
  isFullWidth?: boolean;
  radius?: number;
};

/** An item's photo. Its artwork shows until the photo has loaded, and stays if it never does. */
export function ItemPicture({
  imageUrl,
  size = 52,
  isFullWidth,
  isFrameless,
  radius,
  ...subject
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, radii } = useTheme();
  // Holds the URL, not a flag, because a list recycles this component for other items.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isPhotoLoaded = !!imageUrl && loadedUrl === imageUrl;
  const side = typeof size === 'number' ? size : '100%';
  const nominalSize = typeof size === 'number' ? size : 120;
  const { base } = getArtworkColors(subject.themeName ?? subject.refId);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: isFullWidth ? '100%' : side,
          height: side,
          borderRadius: radius ?? radii.thumbnail,
          backgroundColor: isFrameless ? undefined : mixColors(colors.surface, base, 0.14),
        },
      ]}
    >
      {/* Android fades each layer of a pressed row separately, so it would show through. */}
      {!isPhotoLoaded && (
        <ItemArtwork {...subject} size={Math.round(nominalSize * ARTWORK_SCALES[subject.kind])} />
      )}
      {!!imageUrl && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { padding: nominalSize * PHOTO_MARGIN_SCALE },
            isPhotoLoaded && styles.loaded,
          ]}
        >
          <Image
            source={imageUrl}
            recyclingKey={imageUrl}
            cachePolicy="memory-disk"
            contentFit="contain"
            onLoad={() => setLoadedUrl(imageUrl)}
            style={[styles.photo, !isPhotoLoaded && styles.hidden]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  loaded: { backgroundColor: colors.photoBackground },
  photo: { flex: 1 },
  hidden: { opacity: 0 },
}));
