import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps a control that appears under the finger, so that the second tap of a double tap misses it. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={!acceptsTaps && styles.blocked}>{children}</View>;
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
