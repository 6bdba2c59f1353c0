import type { ReactElement } from 'react';

// SLOT
export function PortfolioOutlook(): ReactElement | null {
  return null;
}
