import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { createStyles } from '@/theme';

import { dismissResult, useScannerStore } from '../scannerStore';
import { ResultSheet } from './ResultSheet';

type Props = {
  /** Over the camera the sheet has no scrim, and it can lead to manual search. */
  isOverCamera?: boolean;
  children: ReactNode;
};

/**
 * Shows the scan result over `children`. The sheet is part of the screen, not a system modal, so
 * it can open another screen and still be there when the user comes back.
 */
export function ResultSheetHost({ isOverCamera = false, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const result = useScannerStore((state) => (isFocused ? state.result : null));
  const isOpen = result !== null;

  useAndroidBack(isOpen ? dismissResult : undefined);

  // The result is shared, so it would otherwise open on the screen underneath.
  useEffect(() => dismissResult, []);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <View style={styles.fill}>
      {/* Hiding a collapsed view would create it natively, and move the camera into it. */}
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {result && (
        <View style={[styles.overlay, !isOverCamera && styles.scrim]}>
          <KeyboardSafeView>
            <View style={[styles.fill, { paddingTop }]}>
              <Pressable
                accessibilityRole="button"
                accessibilityLabel={t('scanner.dismissResult')}
                onPress={dismissResult}
                style={styles.fill}
              />
              <ResultSheet result={result} isOverCamera={isOverCamera} />
            </View>
          </KeyboardSafeView>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
}));
