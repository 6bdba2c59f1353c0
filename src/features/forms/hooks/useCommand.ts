import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';

export interface CommandOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, a toast that says that the save failed. */
  onError?: (error: Error) => void;
  /** Ignores every run after the first success. A closing form still receives taps. */
  isSingleUse?: boolean;
}

export interface Command<Input> {
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** Binds a feature service to a control. It ignores a second tap, and reports a failure. */
export function useCommand<Input = void, Result = void>(
  service: (runtime: Runtime, input: Input) => Promise<Result>,
  { onSuccess, onError, isSingleUse = false }: CommandOptions<Input, Result> = {},
): Command<Input> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // `isPending` changes only at the next render, which a double tap can precede.
  const isLocked = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => service(runtime, input),
    onSuccess,
    onError: onError ?? (() => showToast({ message: t('terms.saveFailed') })),
    onSettled: (_result, failure) => {
      isLocked.current = isSingleUse && failure === null;
    },
  });

  function run(input: Input): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(input);
  }

  return { run, isPending, error };
}
