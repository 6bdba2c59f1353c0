import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps its content above the keyboard. It must reach the bottom edge of the window. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const windowHeight = useSafeAreaFrame().height;
  const bottomInset = useSafeAreaInsets().bottom;
  const [height, setHeight] = useState(windowHeight);

  // An iOS modal starts below the window's top, and the keyboard covers the home bar's inset.
  // Android draws edge to edge and does not resize the window, so it needs the padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={windowHeight - height - bottomInset}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
