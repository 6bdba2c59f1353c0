import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = { label: string; tone?: Tone; icon?: LucideIcon; size?: 'regular' | 'small' };

export function Badge({ label, tone = 'neutral', icon, size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const isSmall = size === 'small';

  // The outer row keeps the pill as wide as its label in a parent that stretches its children.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, styles[size], { backgroundColor }]}>
        {icon && <Icon icon={icon} tone={tone} size={isSmall ? 12 : 15} />}
        <Typography variant={isSmall ? 'micro' : 'captionStrong'} tone={tone} style={styles.label}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: radii.button,
  },
  regular: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
}));
