import type { Runtime } from './runtime';

type Task = (runtime: Runtime) => Promise<void>;

/** Wraps `task` so that each call starts only after the previous one has resolved or rejected. */
export function serializeTask(task: Task): Task {
  const lastRunByRuntime = new WeakMap<Runtime, Promise<void>>();
  return (runtime) => {
    const lastRun = lastRunByRuntime.get(runtime) ?? Promise.resolve();
    const run = lastRun.catch(() => undefined).then(() => task(runtime));
    lastRunByRuntime.set(runtime, run);
    return run;
  };
}
