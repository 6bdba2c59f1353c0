import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { TAB_LIST_ROLE } from './tabListRole';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useLayoutWidth } from './useLayoutWidth';

/** The mean width of a capital at the default text size. */
const CHARACTER_WIDTH = 9;
const LABEL_MARGINS = 14;

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
  /** `plain` has no track and a smaller thumb, for a busy card. */
  variant?: 'filled' | 'plain';
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'filled',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const characterCount = options.reduce((sum, { label }) => sum + label.length, 0);
  const neededWidth = characterCount * CHARACTER_WIDTH * fontScale + options.length * LABEL_MARGINS;
  // Large text splits four or more labels that cannot share a line into two even rows.
  const isSplit = fontScale > 1 && options.length > 3 && width > 0 && neededWidth > width;
  const splitStyle = { flexBasis: Math.floor(width / Math.ceil(options.length / 2)) };

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={[
        styles.track,
        variant === 'filled' && styles.filledTrack,
        isSplit && styles.wrappingTrack,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => {
              if (!isSelected) playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              variant === 'plain' && styles.plainSegment,
              isSplit && splitStyle,
            ]}
          >
            <View style={[styles.thumb, isSelected && styles[`${variant}Thumb`]]}>
              <Typography
                variant={isSelected ? 'captionStrong' : 'label'}
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createStyles(({ colors, spacing, radii, touchTarget, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input },
  wrappingTrack: { flexWrap: 'wrap' },
  filledTrack: { backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget,
    minWidth: touchTarget,
    padding: THUMB_INSET,
  },
  plainSegment: { flexBasis: 0, padding: 7 },
  half: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input - THUMB_INSET,
  },
  filledThumb: { backgroundColor: colors.surfaceRaised },
  plainThumb: { backgroundColor: isDark ? colors.surfaceRaised : colors.surfaceMuted },
}));
