import { useStore } from 'zustand';

import { isInvestor } from '@/domain/user/subscription';
import { useRuntime } from '@/runtime/context';
import { useSetting } from '@/runtime/useSetting';

/** `locked` for a collector, whatever the setting. It reads only memory, so a list row may call it. */
export function useAnalystAccess(): 'locked' | 'disabled' | 'enabled' {
  const hasSubscription = useStore(useRuntime().subscriptionStore, isInvestor);
  const analystMode = useSetting('analystMode');
  if (!hasSubscription) return 'locked';
  return analystMode ? 'enabled' : 'disabled';
}
