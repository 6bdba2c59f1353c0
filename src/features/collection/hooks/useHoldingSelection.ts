import { selectionAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { ValuedHolding } from '@/domain/portfolio';

export interface HoldingSelection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  /** The selected ones among the listed rows: an action never reaches a hidden row. */
  holdings: ValuedHolding[];
  /** Enters selection mode with exactly `holdings` selected. */
  selectHoldings: (holdings: ValuedHolding[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useHoldingSelection(rows: ValuedHolding[]): HoldingSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = ids !== null;
  const holdings = useMemo(
    () => (ids ? rows.filter(({ ownedItem }) => ids.has(ownedItem.id)) : []),
    [ids, rows],
  );

  const toggleId = useCallback((id: string) => {
    void selectionAsync();
    setIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    ids,
    holdings,
    selectHoldings: (selected) => setIds(new Set(selected.map(({ ownedItem }) => ownedItem.id))),
    toggleId,
    endSelection: () => setIds(null),
  };
}
