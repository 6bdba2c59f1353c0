import { registerPushToken, removePushToken } from '@/api/pushTokens';
import { type PushRegistration, storedPushRegistration } from '@/db/repositories/pushRegistration';
import { getToday } from '@/domain/calendar/dates';
import type { Runtime } from '@/runtime/runtime';
import { serializeTask } from '@/runtime/serializeTask';

function saveRegistration(runtime: Runtime, registration: PushRegistration | null): Promise<void> {
  return runtime.database.write((sql) => storedPushRegistration.write(sql, registration));
}

/** Null unless `notifyNewSets` is on and the system permits notifications. */
async function findExpectedToken({ services, settingsStore }: Runtime): Promise<string | null> {
  const { notifier } = services;
  if (!settingsStore.getState().notifyNewSets) return null;
  return (await notifier.getPermission()) === 'granted' ? notifier.getPushToken() : null;
}

async function reconcileRegistration(runtime: Runtime): Promise<void> {
  const { http } = runtime.services;
  const registration = await runtime.database.read(storedPushRegistration.read);
  const token = await findExpectedToken(runtime);
  // The server drops a token that the push service rejects, so registration repeats daily.
  if (registration?.token === token && registration.confirmedOn === getToday()) return;

  if (registration && registration.token !== token) {
    await removePushToken(http, registration.token);
    await saveRegistration(runtime, null);
  }
  if (token !== null) {
    // Stored before the request, which can reach the server even if its response is lost.
    await saveRegistration(runtime, { token, confirmedOn: null });
    await registerPushToken(http, token);
    await saveRegistration(runtime, { token, confirmedOn: getToday() });
  }
}

/**
 * Registers or removes this device's push token to match `notifyNewSets`. Calls run in sequence,
 * so a removal never overtakes a registration. After a rejection, the next call repeats the work.
 */
export const syncPushToken = serializeTask(reconcileRegistration);
