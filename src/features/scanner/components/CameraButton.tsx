import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createStyles } from '@/theme';
import { CAMERA_COLORS } from '@/theme/cameraColors';

type Props = Required<Action> & {
  /** Shows only the icon; screen readers still read the label. */
  isLabelHidden?: boolean;
  isActive?: boolean;
};

/** A button that stays legible over any camera picture. */
export function CameraButton({
  icon,
  label,
  onPress,
  isLabelHidden,
  isActive,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = isActive ? 'brand' : 'primary';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, !isLabelHidden && styles.labelled, isActive && styles.active]}
    >
      <Icon icon={icon} tone={tone} size={isLabelHidden ? 20 : 17} />
      {!isLabelHidden && (
        <Typography variant="captionStrong" tone={tone}>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  button: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: CAMERA_COLORS.control,
    boxShadow: CAMERA_COLORS.controlOutline,
  },
  labelled: { paddingHorizontal: spacing.lg },
  active: { backgroundColor: colors.brand },
}));
