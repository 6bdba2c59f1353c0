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
          <ForecastIllustration lineColor={colors.accent} opacity={0.45} />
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
