import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRICK_SCENES } from '@/components/artwork/brickScenes';
import { BrickStack } from '@/components/artwork/BrickStack';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { createStyles } from '@/theme';

export function WelcomeCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ValueCard style={styles.card}>
      <View style={styles.text}>
        <Typography variant="sectionTitle" style={styles.appName}>
          {t('onboarding.appName')}
        </Typography>
        <Typography variant="screenTitle" accessibilityRole="header" style={styles.headline}>
          {t('onboarding.headline')}
        </Typography>
      </View>
      <View style={styles.artwork}>
        <View style={StyleSheet.absoluteFill}>
          <BrickStack bricks={BRICK_SCENES.growth} size="100%" />
        </View>
      </View>
    </ValueCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    flexGrow: 1,
    gap: 0,
    marginTop: spacing.lg,
    padding: spacing.xl,
  },
  text: { gap: spacing.xs },
  appName: { color: colors.brand },
  artwork: { flexGrow: 1, minHeight: 96, marginTop: spacing.sm },
  headline: { maxWidth: 260 },
}));
