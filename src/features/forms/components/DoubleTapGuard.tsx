import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Blocks touches on `children` just after they mount, to ignore the second tap of a double tap. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={!acceptsTaps && styles.blocked}>{children}</View>;
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
