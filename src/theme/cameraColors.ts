/** Drawn over the camera's picture, the same in both schemes. `control` carries white text. */
export const CAMERA_COLORS = {
  background: '#22252F',
  control: 'rgba(66, 71, 88, 0.88)',
  mask: 'rgba(10, 14, 28, 0.45)',
} as const;
