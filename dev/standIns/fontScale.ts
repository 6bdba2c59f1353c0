import { Dimensions } from 'react-native';

import { readState } from './storage';

/** Reports the `fontScale` state to layouts from the next resize on. A browser always reports 1. */
export function installFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = readState('fontScale');
  });
}
