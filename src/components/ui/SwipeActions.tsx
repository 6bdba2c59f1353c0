import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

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

export function SwipeActions({ actions, recyclingKey, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);

  useEffect(() => {
    swipeable.current?.reset();
  }, [recyclingKey]);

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
