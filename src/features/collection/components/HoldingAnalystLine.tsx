import type { ReactElement } from 'react';

import { getPriceType } from '@/domain/collection/ownedItem';
import { OwnedAnalystLine } from '@/features/analyst/components/OwnedAnalystLine';

import { findMarker, type HoldingViewProps } from '../holdingDisplay';

/** Omitted where its tier would be a second marker, or the sorted value is the same forecast. */
export function HoldingAnalystLine({
  holding,
  context,
}: Pick<HoldingViewProps, 'holding' | 'context'>): ReactElement | null {
  const { ownedItem, catalogItem } = holding;
  if (ownedItem.sale || catalogItem?.kind !== 'set') return null;
  if (findMarker(holding, context) || context.sortKey === 'forecast') return null;
  return <OwnedAnalystLine set={catalogItem} priceType={getPriceType(ownedItem.condition)} />;
}
