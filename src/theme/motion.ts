import { Easing } from 'react-native-reanimated';

/** For `withTiming`, which jumps to its end value when the system asks for reduced motion. */
export const TIMINGS = {
  /** For a control's state change after a press. */
  feedback: { duration: 140, easing: Easing.out(Easing.quad) },
  /** For a view that enters or changes position. */
  movement: { duration: 240, easing: Easing.out(Easing.cubic) },
};
