import type { ReactElement } from 'react';

// SLOT
export function OnboardingScreen(): ReactElement | null {
  return null;
}
