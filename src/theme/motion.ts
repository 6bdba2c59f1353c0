import { Easing } from 'react-native-reanimated';

/** For `withTiming`, which jumps to its end value when the system asks for reduced motion. */
export const TIMINGS = {
  /** A control answers a tap. */
  feedback: { duration: 140, easing: Easing.out(Easing.quad) },
  /** Something enters, or moves to a new position. */
  movement: { duration: 240, easing: Easing.out(Easing.cubic) },
};
