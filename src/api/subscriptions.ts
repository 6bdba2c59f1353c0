import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

type SubscriptionVerification = ApiSchemas['SubscriptionVerification'];

export async function verifyPurchase(
  http: AxiosInstance,
  purchase: ApiSchemas['SubscriptionRequest'],
): Promise<SubscriptionVerification> {
  return (await http.post<SubscriptionVerification>('/subscriptions/verify', purchase)).data;
}
