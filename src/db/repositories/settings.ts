import { DEFAULT_SETTINGS } from '@/domain/settings';

import { defineStoredValue } from '../storedValue';

export const storedSettings = defineStoredValue('settings', DEFAULT_SETTINGS);
