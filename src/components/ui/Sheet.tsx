import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerPresentedSheet } from '@/runtime/navigation/sheetDismissal';
import { createStyles } from '@/theme';

import { KeyboardSafeView } from './KeyboardSafeView';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

// iOS refuses to present a modal while another animates out, and sheets often open one.
const MODAL_ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';
/** Android shows no keyboard for an input that is focused before the sheet's window is. */
const WINDOW_FOCUS_DELAY_MS = 150;

type Props = SheetPanelProps & {
  visible: boolean;
  /** Called once an input in the sheet can take the focus. Use it in place of `autoFocus`. */
  onReady?: () => void;
};

/** A bottom sheet. The backdrop, a downward drag and Android's back button all call `onClose`. */
export function Sheet({ visible, onReady, ...panelProps }: Props): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const [isPresented, setIsPresented] = useState(false);
  const closeSheet = useEffectEvent(() => panelProps.onClose());

  // `KeyboardSafeView` reacts only to a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    if (isPresented) return registerPresentedSheet(() => closeSheet());
  }, [isPresented]);

  function handleShow(): void {
    // Only iOS has to delay navigation until the dismissal, and Android reports none.
    setIsPresented(Platform.OS === 'ios');
    if (onReady) setTimeout(onReady, WINDOW_FOCUS_DELAY_MS);
  }

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      onShow={handleShow}
      onDismiss={() => setIsPresented(false)}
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
