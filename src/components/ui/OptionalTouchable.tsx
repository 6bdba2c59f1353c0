import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';

export type OptionalTouchableProps = ViewProps & { onPress?: () => void; onLongPress?: () => void };

/** A button when it has `onPress`, otherwise a plain view whose children stay focusable. */
export function OptionalTouchable({
  onPress,
  onLongPress,
  ...viewProps
}: OptionalTouchableProps): ReactElement {
  if (!onPress) return <View {...viewProps} />;
  return <Touchable onPress={onPress} onLongPress={onLongPress} {...viewProps} />;
}
