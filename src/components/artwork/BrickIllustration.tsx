import type { ReactElement } from 'react';

import { useIsCompact } from '@/components/ui/useIsCompact';

import { BRICK_SCENES } from './brickScenes';
import { BrickStack } from './BrickStack';

type Props = {
  /** `stack` for empty states, `scattered` for errors and no results, `logo` for the app's mark. */
  scene?: keyof typeof BRICK_SCENES;
  size?: number;
};

export function BrickIllustration({ scene = 'stack', size }: Props): ReactElement {
  const defaultSize = useIsCompact() ? 56 : 88;
  return <BrickStack bricks={BRICK_SCENES[scene]} size={size ?? defaultSize} />;
}
