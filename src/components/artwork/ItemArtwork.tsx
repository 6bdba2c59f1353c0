import { memo } from 'react';

import type { ItemKind } from '@/domain/catalog/catalog';

import { buildLargeStack, buildSmallStack, getArtworkColors } from './brickScenes';
import { BrickStack } from './BrickStack';
import { MinifigFigure } from './MinifigFigure';

const LARGE_STACK_MIN_SIZE = 110;

export type ArtworkSubject = {
  kind: ItemKind;
  /** The set number or figure id; it decides the shape. */
  refId: string;
  /** The set's theme or the figure's series; it decides the colours. */
  themeName?: string | null;
};

/** An item's drawing, with no background and no photo. */
export const ItemArtwork = memo(function ItemArtwork({
  kind,
  refId,
  themeName,
  size,
}: ArtworkSubject & { size: number }) {
  const colors = getArtworkColors(themeName ?? refId);
  if (kind === 'minifig') return <MinifigFigure color={colors.base} size={size} />;

  const buildStack = size >= LARGE_STACK_MIN_SIZE ? buildLargeStack : buildSmallStack;
  return <BrickStack bricks={buildStack(refId, colors)} size={size} />;
});
