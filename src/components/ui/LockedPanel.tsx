import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForecastIllustration } from '@/components/artwork/ForecastIllustration';
import { createStyles, useTheme } from '@/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { TintedIcon } from './TintedIcon';
import { Typography } from './Typography';

type Props = {
  title: string;
  message: string;
  action: Action;
};

export function LockedPanel({ title, message, action }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <SectionHeader title={title} variant="card" />
      <View aria-hidden style={styles.preview}>
        <ForecastIllustration lineColor={colors.accent} opacity={0.45} />
        <View style={[StyleSheet.absoluteFill, styles.lock]}>
          <TintedIcon icon={Lock} tone="brand" size={42} />
        </View>
      </View>
      <Typography variant="caption" tone="secondary">
        {message}
      </Typography>
      <Button {...action} variant="brand" size="small" />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  preview: { height: 96 },
  lock: { alignItems: 'center', justifyContent: 'center' },
}));
