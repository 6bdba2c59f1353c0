import type { AxiosInstance } from 'axios';

import { subscriptionVerificationSchema } from './responseSchemas';
import type { ApiSchemas } from './types';

export async function verifyPurchase(
  http: AxiosInstance,
  purchase: ApiSchemas['SubscriptionRequest'],
): Promise<ApiSchemas['SubscriptionVerification']> {
  const { data } = await http.post('/subscriptions/verify', purchase);
  return subscriptionVerificationSchema.parse(data);
}
