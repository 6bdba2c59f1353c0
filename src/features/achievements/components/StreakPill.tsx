import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';

import { useAchievements } from '../hooks/useAchievements';

export function StreakPill(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const count = useAchievements().data?.streak.current;

  return (
    <Touchable
      accessibilityLabel={
        count ? t('achievements.streak.openAchievements', { count }) : t('achievements.title')
      }
      onPress={() => router.push('/achievements')}
      style={styles.pill}
    >
      <Icon icon={Flame} tone="watch" size={17} />
      {!!count && (
        <Typography variant="bodyStrong" tone="watch" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {count}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  pill: {
    minWidth: touchTarget,
    height: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.watchTint,
  },
}));
