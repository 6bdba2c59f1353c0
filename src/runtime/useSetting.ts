import { useStore } from 'zustand';

import type { Settings } from '@/domain/user/settings';

import { useRuntime } from './context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}
