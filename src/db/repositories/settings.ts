import { DEFAULT_SETTINGS } from '@/domain/user/settings';

import { defineStoredValue } from '../storedValue';

export const storedSettings = defineStoredValue('settings', DEFAULT_SETTINGS);
