import type { Href } from 'expo-router';

import type { SetGroup } from '@/domain/completion/setGroups';
import { getSeriesHref, getThemeHref } from '@/runtime/navigation/routes';

export function getGroupHref({ kind, key }: SetGroup): Href {
  return kind === 'theme' ? getThemeHref(key) : getSeriesHref(key);
}
