import { NO_SUBSCRIPTION } from '@/domain/user/subscription';

import { defineStoredValue } from '../storedValue';

export const storedSubscription = defineStoredValue('subscription', NO_SUBSCRIPTION);
