import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { BadgeProgress } from '@/domain/achievements/badges';
import { toCalendarDate } from '@/domain/calendar/dates';
import { formatDate } from '@/i18n/format';
import { createStyles } from '@/theme';

import { BadgeMedal } from './BadgeMedal';

type Props = { badge: BadgeProgress; onClose: () => void };

export function BadgeSheet({ badge, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { code, count, threshold, earnedAt } = badge;
  const progressText = t('achievements.progress', { count, threshold });
  const earnedOn = earnedAt && formatDate(toCalendarDate(new Date(earnedAt)), 'long');

  return (
    <Sheet visible title={t(`achievements.badge.${code}.name`)} onClose={onClose}>
      <View style={styles.content}>
        <BadgeMedal code={code} isEarned={earnedAt !== null} size={96} />
        <Typography align="center">{t(`achievements.badge.${code}.goal`)}</Typography>
        {earnedOn ? (
          <Badge icon={Check} tone="gain" label={t('achievements.earnedOn', { date: earnedOn })} />
        ) : (
          <>
            <ProgressBar
              progress={count / threshold}
              accessibilityLabel={progressText}
              style={styles.progress}
            />
            <Typography variant="captionStrong" tone="secondary">
              {progressText}
            </Typography>
          </>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  progress: { width: '70%' },
}));
