import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';
import { TIMINGS } from '@/theme/motion';

type Props = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'accent',
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = getToneColors(useTheme().colors, tone).foreground;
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
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: radii.pill },
}));
