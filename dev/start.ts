import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEV_API_PORT } from './apiPort';

const STUB_FLAG = '--stub';
const SERVER_COMMAND = `uv run --directory server python -m dev --port ${DEV_API_PORT}`;
const STUB_SERVER_COMMAND = 'tsx dev/stubServer/index.ts';
const POLL_INTERVAL_MS = 250;
const HEALTH_TIMEOUT_MS = 2000;
/** Turns off the two requests to its own servers that Expo would make on every run. */
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };
const UV_MISSING_MESSAGE =
  'uv is not on PATH, and the server needs it: https://docs.astral.sh/uv/\n' +
  '`npm run dev:stub` runs the app without Python or MySQL.';

interface RunningCommand {
  exitCode: Promise<number>;
  stop(): void;
}

/** `raw` passes the terminal on, which Expo needs for its QR code and keys. */
function startCommand(command: string, additionalArguments: string[] = []): RunningCommand {
  const { commands, result } = concurrently([{ command, env: EXPO_ENVIRONMENT }], {
    raw: true,
    additionalArguments,
  });
  return {
    exitCode: result.then(
      () => 0,
      () => 1,
    ),
    // Ends the whole process tree, on Windows too.
    stop: () => commands.forEach((child) => child.kill()),
  };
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

  const server = startCommand(usesStub ? STUB_SERVER_COMMAND : SERVER_COMMAND);
  while (!(await isServerReady())) {
    const exitCode = await Promise.race([server.exitCode, sleep(POLL_INTERVAL_MS, null)]);
    if (exitCode !== null) return exitCode;
  }

  const expoArguments = commandArguments.filter((argument) => argument !== STUB_FLAG);
  const expo = startCommand('expo start dev {@}', expoArguments);
  const exitCode = await Promise.race([server.exitCode, expo.exitCode]);
  server.stop();
  expo.stop();
  return exitCode;
}

void runServerAndApp(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
