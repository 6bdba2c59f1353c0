import type { View } from 'react-native';

import { getToday } from '@/domain/calendar/dates';
import type { Runtime } from '@/runtime/runtime';

export function shareCollectionCard({ services }: Runtime, cardView: View): Promise<void> {
  return services.files.shareViewImage(cardView, `studbook-card-${getToday()}.png`);
}
