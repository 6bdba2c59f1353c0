import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
      <View>
        <BrickStack bricks={BRICK_SCENES.growth} size={150} isFullWidth />
      </View>
    </ValueCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 0,
    marginTop: spacing.lg,
    padding: spacing.xl,
  },
  text: { gap: spacing.xs },
  appName: { color: colors.brand },
  headline: { maxWidth: 260 },
}));
