import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

type PushTokenRequest = ApiSchemas['PushTokenRequest'];

export async function registerPushToken(http: AxiosInstance, token: string): Promise<void> {
  await http.post('/push-tokens', { token } satisfies PushTokenRequest);
}

export async function removePushToken(http: AxiosInstance, token: string): Promise<void> {
  await http.post('/push-tokens/removal', { token } satisfies PushTokenRequest);
}
