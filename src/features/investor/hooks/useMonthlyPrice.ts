import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/context';

/** The store's formatted price, or undefined until the store has answered. */
export function useMonthlyPrice(): string | undefined {
  const { billing } = useServices();
  const { data: status } = useQuery({
    queryKey: ['device', 'billingStatus'],
    queryFn: () => billing.getStatus(),
    staleTime: 0,
  });
  return status?.state === 'active' ? undefined : status?.monthlyPrice;
}
