import { useCallback, useMemo, useState } from 'react';

import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { playHaptic } from '@/services/haptics';

export interface HoldingSelection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  /** The selected holdings among the listed rows, so that no action applies to a filtered-out one. */
  holdings: ValuedHolding[];
  /** Enters selection mode with exactly `holdings` selected. */
  selectHoldings: (holdings: ValuedHolding[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useHoldingSelection(rows: ValuedHolding[]): HoldingSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const holdings = useMemo(
    () => (ids ? rows.filter(({ ownedItem }) => ids.has(ownedItem.id)) : []),
    [ids, rows],
  );

  const toggleId = useCallback((id: string) => {
    playHaptic('selection');
    setIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  const endSelection = (): void => setIds(null);
  useAndroidBack(ids ? endSelection : undefined);

  return {
    ids,
    holdings,
    selectHoldings: (selected) => setIds(new Set(selected.map(({ ownedItem }) => ownedItem.id))),
    toggleId,
    endSelection,
  };
}
