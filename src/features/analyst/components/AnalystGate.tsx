import type { ComponentProps, ReactNode } from 'react';

import { LockedPanel } from '@/components/ui/LockedPanel';

import { useAnalystAccess } from '../hooks/useAnalystAccess';
import { useUnlockAction } from '../hooks/useUnlockAction';

type Props = Omit<ComponentProps<typeof LockedPanel>, 'action'> & { children: ReactNode };

/** Mounts `children` only in analyst mode. A collector gets a locked panel instead. */
export function AnalystGate({ children, ...panelProps }: Props): ReactNode {
  const access = useAnalystAccess();
  const unlockAction = useUnlockAction();
  if (access === 'locked') return <LockedPanel {...panelProps} action={unlockAction} />;
  return access === 'enabled' ? children : null;
}
