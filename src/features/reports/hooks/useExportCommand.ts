import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { type Command, useCommand } from '@/features/forms/hooks/useCommand';
import type { Runtime } from '@/runtime/runtime';

/** `useCommand` for a service that shares a file. */
export function useExportCommand<Input = void, Result = void>(
  service: (runtime: Runtime, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Command<Input> {
  const { t } = useTranslation();
  return useCommand(service, {
    onSuccess,
    onError: () => showToast({ message: t('reports.exportFailed') }),
  });
}
