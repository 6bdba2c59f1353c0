import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { TAB_LIST_ROLE } from './tabListRole';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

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
  // At a large text size, four or more labels would have to shrink too far to share a line.
  const canWrap = useWindowDimensions().fontScale > 1 && options.length > 3;
  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.track,
        variant === 'filled' && styles.filledTrack,
        canWrap && styles.wrappingTrack,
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
            ]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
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

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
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
  selectedThumb: { backgroundColor: colors.surfaceRaised },
}));
