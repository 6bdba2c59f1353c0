import { useTranslation } from 'react-i18next';

import type { Runtime } from '@/runtime/runtime';
import { playHaptic } from '@/services/haptics';

import { type Command, type CommandOptions, useCommand } from './useCommand';

interface FormCommand<Input> extends Command<Input> {
  /** For the `error` of a `FormScreen` or `ConfirmSheet`. */
  errorMessage: string | undefined;
}

/** `useCommand` with haptic feedback, for a form or sheet that shows its own failure. */
export function useFormCommand<Input, Result>(
  service: (runtime: Runtime, input: Input) => Promise<Result>,
  { onSuccess, isSingleUse }: Omit<CommandOptions<Input, Result>, 'onError'>,
): FormCommand<Input> {
  const { t } = useTranslation();
  const command = useCommand(service, {
    isSingleUse,
    onSuccess: (result, input) => {
      playHaptic('success');
      onSuccess?.(result, input);
    },
    onError: () => playHaptic('error'),
  });
  return { ...command, errorMessage: command.error ? t('terms.saveFailed') : undefined };
}
