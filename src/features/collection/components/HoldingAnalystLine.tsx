import type { ReactElement } from 'react';

import { getPriceType } from '@/domain/collection/ownedItem';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';

import { findMarker, type HoldingViewProps } from '../holdingDisplay';

/** Renders nothing if the row already has a marker, or the list is sorted by forecast. */
export function HoldingAnalystLine({
  holding,
  context,
}: Pick<HoldingViewProps, 'holding' | 'context'>): ReactElement | null {
  const { ownedItem, catalogItem } = holding;
  if (ownedItem.sale || catalogItem?.kind !== 'set') return null;
  if (findMarker(holding, context) || context.sortKey === 'forecast') return null;
  return <OwnedAnalystLine set={catalogItem} priceType={getPriceType(ownedItem.condition)} />;
}
