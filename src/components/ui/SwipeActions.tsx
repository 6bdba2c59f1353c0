import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStore } from 'zustand/vanilla';

import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type SwipeAction = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void };

type Props = {
  actions: SwipeAction[];
  /** The row closes when this changes, so that a recycled list row never appears open. */
  recyclingKey?: string;
  children: ReactNode;
};

/** Offers `actions` to screen readers; spread the result on the row's focusable element. */
export function getSwipeAccessibilityProps(actions: SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** One row is open at a time. */
const openRowStore = createStore<{ row: RefObject<SwipeableMethods | null> | null }>(() => ({
  row: null,
}));

export function SwipeActions({ actions, recyclingKey, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (openRowStore.getState().row !== swipeable) return;
    swipeable.current?.reset();
    // Only `close` turns off the tap-to-close gesture, which would swallow the row's presses.
    swipeable.current?.close();
  }, [recyclingKey]);

  function closeOtherRow(): void {
    const { row } = openRowStore.getState();
    if (row !== swipeable) row?.current?.close();
    openRowStore.setState({ row: swipeable });
  }

  const renderActions = (): ReactElement => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}
          style={[styles.action, { backgroundColor: getToneColors(colors, tone).background }]}
        >
          <Icon icon={icon} tone={tone} />
          <Typography variant="micro" tone={tone}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={closeOtherRow}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
}));
