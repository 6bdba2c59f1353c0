import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme';
import { TIMINGS } from '@/theme/motion';

type Props = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** `headline` is thicker and yellow, for the progress that a screen is about. */
  variant?: 'regular' | 'headline';
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  accessibilityLabel,
  variant = 'regular',
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, TIMINGS.movement),
  }));

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, variant === 'headline' && styles.headlineTrack, style]}
    >
      <Animated.View
        style={[styles.fill, variant === 'headline' && styles.headlineFill, widthStyle]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  headlineTrack: { height: 8, backgroundColor: colors.border },
  headlineFill: { backgroundColor: colors.brand },
}));
