import type { TestApp } from './createTestApp';
import { waitUntilIdle } from './waitUntilIdle';

/** Blocks the database queue, as a long sync does. Returns the function that unblocks it. */
export function blockDatabase({ runtime }: TestApp) {
  let resolveRead = () => {};
  const pendingRead = new Promise<void>((resolve) => (resolveRead = resolve));
  void runtime.database.read(() => pendingRead);
  return async () => {
    resolveRead();
    await waitUntilIdle();
  };
}
