import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/theme';

import { Ring } from './Ring';

/** A score from 0 to 100. */
export function ScoreRing({
  score,
  accessibilityLabel,
}: {
  score: number;
  accessibilityLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Ring
      arcs={[{ color: colors.accent, offset: 0, length: score / 100 }]}
      size={92}
      thickness={9}
      hasRoundCaps
      accessibilityLabel={accessibilityLabel}
    >
      <Typography variant="screenTitle" allowFontScaling={false} style={styles.score}>
        {score}
      </Typography>
      <Typography variant="footnote" tone="secondary" allowFontScaling={false}>
        {t('common.chart.outOf100')}
      </Typography>
    </Ring>
  );
}

const styles = StyleSheet.create({ score: { marginVertical: -3 } });
