import type { ReactElement, ReactNode } from 'react';

import { partitionLength } from './geometry';
import { Ring } from './Ring';

/** As a fraction of a full turn. */
const SLICE_GAP = 0.006;

type Props = {
  slices: readonly { value: number; color: string }[];
  accessibilityLabel: string;
  size: number;
  children?: ReactNode;
};

/** Shares of a whole. The caller lists the slices' names and amounts beside it. */
export function DonutChart({ slices, size, ...ringProps }: Props): ReactElement {
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  const arcs = partitionLength(slices, 1).map((arc) => ({ ...arc, length: arc.length - gap }));
  return <Ring {...ringProps} arcs={arcs} size={size} thickness={size / 7.5} />;
}
