import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { useSubscription } from './useSubscription';

/** The action of a locked panel. A subscriber whose check is overdue is not asked to buy. */
export function useUnlockAction(): Action {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { isStale } = useSubscription();
  return {
    label: t(isStale ? 'investor.upgrade.confirm' : 'investor.unlock'),
    onPress: () => router.navigate('/upgrade'),
  };
}
