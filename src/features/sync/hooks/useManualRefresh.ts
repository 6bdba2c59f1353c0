import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useRuntime } from '@/runtime/context';

import { syncCatalog } from '../services/syncCatalog';

interface ManualRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A sync that the user asks for, by pull or button. A failure shows its cause. */
export function useManualRefresh(): ManualRefresh {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => syncCatalog(runtime),
    onSuccess: (failure) => {
      if (failure) showToast({ message: t(`sync.failure.${failure}`) });
    },
  });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
