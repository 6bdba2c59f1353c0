import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForecastIllustration } from '@/components/artwork/ForecastIllustration';
import { createStyles, useTheme } from '@/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';
import { TintedIcon } from './TintedIcon';
import { Typography } from './Typography';

type Props = {
  title: string;
  message: string;
  /** Draws a table with these rows behind the lock, instead of a chart. Neither has real figures. */
  rowLabels?: string[];
  action: Action;
};

export function LockedPanel({ title, message, rowLabels, action }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <SectionHeader title={title} variant="card" />
      <View aria-hidden style={styles.preview}>
        {rowLabels === undefined ? (
          <ForecastIllustration lineColor={colors.accent} opacity={0.45} />
        ) : (
          rowLabels.map((label) => (
            <View key={label} style={styles.tableRow}>
              <Typography
                variant="label"
                tone="secondary"
                allowFontScaling={false}
                style={styles.tableLabel}
              >
                {label}
              </Typography>
              <Skeleton width="15%" />
              <Skeleton width="15%" />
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
  tableRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tableLabel: { flex: 1 },
  lock: { alignItems: 'center', justifyContent: 'center' },
}));
