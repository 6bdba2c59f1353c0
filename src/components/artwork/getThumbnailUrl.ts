const ORIGINAL_PREFIX = 'https://cdn.rebrickable.com/media/';
const THUMBNAIL_FILES = { small: '320x320p.jpg', large: '1000x800p.jpg' };

export type PhotoSize = keyof typeof THUMBNAIL_FILES;

/** Rebrickable's original photos take up to 5 MB. An `imageUrl` of any other host is unchanged. */
export function getThumbnailUrl(imageUrl: string, size: PhotoSize): string {
  if (!imageUrl.startsWith(ORIGINAL_PREFIX)) return imageUrl;
  return `${ORIGINAL_PREFIX}thumbs/${imageUrl.slice(ORIGINAL_PREFIX.length)}/${THUMBNAIL_FILES[size]}`;
}
