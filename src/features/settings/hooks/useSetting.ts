import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import { useRuntime } from '@/runtime/context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}
