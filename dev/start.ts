import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEV_API_PORT } from './apiPort';

const STUB_FLAG = '--stub';
const UV_ARGUMENTS = [
  'run',
  '--directory',
  'server',
  'python',
  '-m',
  'dev',
  '--port',
  DEV_API_PORT,
];
const STUB_ARGUMENTS = [require.resolve('tsx/cli'), 'dev/stubServer/index.ts'];
const EXPO_ARGUMENTS = [require.resolve('expo/bin/cli'), 'start', 'dev'];
/** Turns off the two requests to its own servers that Expo would make on every run. */
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };
const POLL_INTERVAL_MS = 250;
const HEALTH_TIMEOUT_MS = 2000;
const UV_MISSING_MESSAGE =
  'uv is not on PATH, and the server needs it: https://docs.astral.sh/uv/\n' +
  '`npm run dev:stub` runs the app without Python or MySQL.';

const runningProcesses = new Set<ChildProcess>();

/** Resolves to the exit code. The process inherits the terminal, for Expo's QR code and keys. */
function runProcess(command: string, commandArguments: string[]): Promise<number> {
  const env = { ...EXPO_ENVIRONMENT, ...process.env };
  const child = spawn(command, commandArguments, { stdio: 'inherit', env });
  runningProcesses.add(child);
  return new Promise((resolve) => {
    child.on('exit', (exitCode) => {
      const wasStopped = !runningProcesses.delete(child);
      resolve(wasStopped ? 0 : (exitCode ?? 1));
    });
  });
}

function stopProcesses(): void {
  for (const child of runningProcesses) {
    // On Windows, `kill` would leave the child's own children running.
    if (process.platform === 'win32') spawnSync('taskkill', ['/pid', `${child.pid}`, '/t', '/f']);
    else child.kill();
  }
  runningProcesses.clear();
}

function isServerReady(): Promise<boolean> {
  const signal = AbortSignal.timeout(HEALTH_TIMEOUT_MS);
  return fetch(`http://127.0.0.1:${DEV_API_PORT}/health`, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server and, once it answers, Expo. Resolves to the exit code of the first to end. */
async function runServerAndApp(commandArguments: string[]): Promise<number> {
  const usesStub = commandArguments.includes(STUB_FLAG);
  if (!usesStub && spawnSync('uv', ['--version']).error) {
    console.error(UV_MISSING_MESSAGE);
    return 1;
  }
  if (await isServerReady()) {
    console.error(`Port ${DEV_API_PORT} is in use. Free it, or set EXPO_PUBLIC_DEV_API_PORT.`);
    return 1;
  }

  const serverExitCode = usesStub
    ? runProcess(process.execPath, STUB_ARGUMENTS)
    : runProcess('uv', UV_ARGUMENTS);
  while (!(await isServerReady())) {
    const exitCode = await Promise.race([serverExitCode, sleep(POLL_INTERVAL_MS, null)]);
    if (exitCode !== null) return exitCode;
  }

  const expoOptions = commandArguments.filter((argument) => argument !== STUB_FLAG);
  const expoExitCode = runProcess(process.execPath, [...EXPO_ARGUMENTS, ...expoOptions]);
  return Promise.race([serverExitCode, expoExitCode]);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopProcesses);

void runServerAndApp(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
  stopProcesses();
});
