import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme';
import { TIMINGS } from '@/theme/motion';

import { Icon } from './Icon';

type Props = { checked: boolean; style?: StyleProp<ViewStyle> };

/** The box of a checkable control. The control supplies the role and the touch target. */
export function CheckMark({ checked, style }: Props): ReactElement {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(checked ? 1 : 0.4, TIMINGS.feedback) }],
  }));

  return (
    <View style={[styles.box, checked && styles.checked, style]}>
      <Animated.View style={scaleStyle}>
        {checked && <Icon icon={Check} tone="onAccent" size={16} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 8,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
