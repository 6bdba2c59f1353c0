/** Drawn over the camera's picture, the same in both schemes. `control` carries white text. */
export const CAMERA_COLORS = {
  background: '#22252F',
  control: 'rgba(66, 71, 88, 0.88)',
  mask: 'rgba(10, 14, 28, 0.55)',
  /** Keeps a control distinct from a picture of its own colour. */
  controlOutline: 'inset 0 0 0 1px rgba(255, 255, 255, 0.14)',
} as const;
