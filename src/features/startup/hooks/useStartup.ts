import { useCallback, useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import { getRuntime, type Runtime } from '@/runtime/runtime';
import { useServices } from '@/services/context';

type Startup =
  | { state: 'opening' }
  | { state: 'openFailed' | 'newerDatabase' }
  | { state: 'open'; runtime: Runtime };

export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });

  const startRuntime = useCallback(() => {
    getRuntime(services).then(
      (runtime) => setStartup({ state: 'open', runtime }),
      (error: unknown) =>
        setStartup({ state: error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed' }),
    );
  }, [services]);
  useEffect(startRuntime, [startRuntime]);

  return { startup, retryStartup: startRuntime };
}
