import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { KeyboardSafeView } from './KeyboardSafeView';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

// iOS refuses to present a modal while another animates out, and sheets often open one.
const MODAL_ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

/** A bottom sheet. The backdrop, a downward drag and Android's back button all call `onClose`. */
export function Sheet({
  visible,
  ...panelProps
}: SheetPanelProps & { visible: boolean }): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;

  // `KeyboardSafeView` reacts only to a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardSafeView>
          <View style={[styles.container, { paddingTop }]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={panelProps.onClose}
              style={StyleSheet.absoluteFill}
            />
            <SheetPanel {...panelProps} />
          </View>
        </KeyboardSafeView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
}));
