import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { create } from 'zustand';

import { createStyles, useTheme } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { announceMessage } from './announcements';
import type { Action } from './Button';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

type Toast = { message: string; action?: Action };

/** `hostIds` is in mount order, so its last host is the frontmost. */
const useToastStore = create<{ toast: Toast | null; hostIds: string[] }>(() => ({
  toast: null,
  hostIds: [],
}));

/** Shows a short confirmation in the frontmost `ToastHost`, replacing the one on screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function registerHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

type Props = { bottomInset?: number };

/** The toast takes its own space in the parent's column, so it covers no control. */
export function ToastHost({ bottomInset = 0 }: Props): ReactElement | null {
  const styles = useStyles();
  const marginBottom = useTheme().spacing.sm + bottomInset;
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Animated.View
      key={message}
      entering={FadeInDown.duration(TIMINGS.movement.duration)}
      style={[styles.toast, { marginBottom }]}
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
  );
}

/** `ToastHost` for a screen, which stays mounted while another is in front of it. */
export function ScreenToastHost(props: Props): ReactElement | null {
  return useIsFocused() ? <ToastHost {...props} /> : null;
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // Hides the edge at which the scroll view above it clips its content.
    marginTop: -spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(10, 14, 28, 0.2)',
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
