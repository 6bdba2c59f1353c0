import type { ReactElement } from 'react';

import type { PriceType, SetSummary } from '@/domain/catalog/catalog';

import { AnalystLine } from './AnalystLine';
import { useOwnedValuations } from '../hooks/useOwnedValuations';

type Props = { set: SetSummary; priceType: PriceType };

/** `AnalystLine` for a holding, which is read without its valuation. */
export function OwnedAnalystLine({ set, priceType }: Props): ReactElement | null {
  const { data: valuationsBySetNumber } = useOwnedValuations();
  if (!valuationsBySetNumber) return null;
  const valuation = valuationsBySetNumber.get(set.refId) ?? null;
  return <AnalystLine set={{ ...set, valuation }} priceType={priceType} />;
}
