import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme } from '@/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';
import { TintedIcon } from './TintedIcon';
import { Typography } from './Typography';

const TABLE_LABEL_WIDTHS = ['60%', '72%', '44%', '64%'] as const;

type Props = {
  title: string;
  message: string;
  /** The outline drawn behind the lock. It is fixed, so no real figure can leak. */
  preview: 'chart' | 'table';
  action: Action;
};

export function LockedPanel({ title, message, preview, action }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <SectionHeader title={title} variant="card" />
      <View aria-hidden style={styles.preview}>
        {preview === 'chart' ? (
          <Svg width="100%" height="100%" viewBox="0 0 300 96" preserveAspectRatio="none">
            <Path d="M150 52Q200 20 300 2V82Q200 72 150 52Z" fill={colors.accentTint} />
            <Path
              d="M0 84C30 70 44 82 72 70S120 66 150 52"
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.35}
              strokeWidth={2.5}
            />
            <Path
              d="M150 52L300 38"
              stroke={colors.accent}
              strokeOpacity={0.35}
              strokeWidth={2.5}
              strokeDasharray="5 5"
            />
          </Svg>
        ) : (
          TABLE_LABEL_WIDTHS.map((width) => (
            <View key={width} style={styles.tableRow}>
              <View style={styles.tableLabel}>
                <Skeleton width={width} />
              </View>
              <Skeleton width={44} />
              <Skeleton width={44} />
            </View>
          ))
        )}
        <View style={[StyleSheet.absoluteFill, styles.lock]}>
          <TintedIcon icon={Lock} tone="brand" size={42} />
        </View>
      </View>
      <Typography variant="caption" tone="secondary">
        {message}
      </Typography>
      <Button {...action} variant="secondary" size="small" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  preview: { height: 96, justifyContent: 'space-between' },
  tableRow: { flexDirection: 'row', gap: spacing.md },
  tableLabel: { flex: 1 },
  lock: { alignItems: 'center', justifyContent: 'center' },
}));
