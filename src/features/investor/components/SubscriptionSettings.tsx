import type { ReactElement } from 'react';

// SLOT
export function SubscriptionSettings(): ReactElement | null {
  return null;
}
