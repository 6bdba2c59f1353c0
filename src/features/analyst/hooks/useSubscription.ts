import { useStore } from 'zustand';

import type { Subscription } from '@/domain/user/subscription';
import { useRuntime } from '@/runtime/context';

export function useSubscription(): Subscription {
  return useStore(useRuntime().subscriptionStore);
}
