import type { ApiSchemas } from '@/api/types';
import { purchaseSubscription } from '@/features/investor/services/subscription';
import { saveSettings } from '@/runtime/saveSettings';

import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';

export const VERIFY_ROUTE = 'POST /subscriptions/verify';

export function setVerifiedStatus(
  { server }: TestApp,
  status: ApiSchemas['SubscriptionVerification']['status'],
) {
  const expiresAt = new Date(2027, 1, 8, 12).toISOString();
  server.setResponse(VERIFY_ROUTE, { status: 200, body: { status, expiresAt } });
}

/** `createTestApp` in analyst mode, with a subscription that the server has just verified. */
export async function createInvestorApp(options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  setVerifiedStatus(app, 'active');
  await purchaseSubscription(app.runtime);
  // The purchase has turned analyst mode on, which `options` may override.
  await saveSettings(app.runtime, { ...options.settings });
  return app;
}
