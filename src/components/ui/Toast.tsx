import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { createStyles } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { announceMessage } from './announcements';
import type { Action } from './Button';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 88;

type Toast = { message: string; action?: Action };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short confirmation in `ToastHost`, replacing the one on screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Render once per window, after its content. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  const content = (
    <View style={[styles.host, { bottom }]}>
      <Animated.View
        key={message}
        entering={FadeInDown.duration(TIMINGS.movement.duration)}
        style={styles.toast}
      >
        <Typography variant="label" tone="inverse" style={styles.message}>
          {message}
        </Typography>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Typography variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </Typography>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );

  // iOS presents modal screens above the root view, where they would cover the toast.
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(10, 14, 28, 0.25)',
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { color: colors.accentInverse },
}));
