import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ForecastIllustration } from '@/components/artwork/ForecastIllustration';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { BRICK_COLORS, createStyles } from '@/theme';

export function UpgradeHero({ headline }: { headline: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ValueCard style={styles.card}>
      <Badge label={t('investor.name')} tone="brand" icon={Crown} />
      <Typography variant="screenTitle" accessibilityRole="header">
        {headline}
      </Typography>
      <View style={styles.artwork}>
        <View style={StyleSheet.absoluteFill}>
          <ForecastIllustration lineColor={BRICK_COLORS.yellow} />
        </View>
      </View>
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, paddingBottom: spacing.sm },
  artwork: {
    flexGrow: 1,
    minHeight: 80,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.gutter,
  },
}));
