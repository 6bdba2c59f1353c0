import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '@/components/ui/announcements';
import { Typography } from '@/components/ui/Typography';
import type { BadgeCode } from '@/domain/achievements/badges';
import { joinFacts } from '@/i18n/format';
import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { BadgeMedal } from './BadgeMedal';

const DURATION_MS = 3200;
const HEADER_HEIGHT = 68;
const MAX_MEDAL_COUNT = 3;
/** More names than this do not fit the notice's one line. */
const MAX_NAME_COUNT = 2;
const MEDAL_DELAY_MS = 140;

type Props = { codes: BadgeCode[]; onEnd: () => void };

/** A short notice below the screen's header. Taps pass through it. */
export function BadgeCelebration({ codes, onEnd }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const title = t('achievements.celebration', { count: codes.length });
  const names = joinFacts(codes.map((code) => t(`achievements.badge.${code}.name`)));

  useEffect(() => {
    playHaptic('success');
    announceMessage(`${title}: ${names}`);
    const timeout = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [title, names, onEnd]);

  return (
    <View testID="badge-celebration" style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      <Animated.View entering={FadeInUp.duration(240)} style={styles.notice}>
        <View style={styles.medals}>
          {codes.slice(-MAX_MEDAL_COUNT).map((code, index) => (
            <Animated.View
              key={code}
              entering={ZoomIn.delay((index + 1) * MEDAL_DELAY_MS)}
              style={index > 0 && styles.overlappingMedal}
            >
              <BadgeMedal code={code} isEarned size={28} />
            </Animated.View>
          ))}
        </View>
        <Typography variant="captionStrong" tone="watch" style={styles.title}>
          {title}
        </Typography>
        {codes.length <= MAX_NAME_COUNT && (
          <Typography variant="label" numberOfLines={1} style={styles.names}>
            {names}
          </Typography>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(10, 14, 28, 0.25)',
  },
  medals: { flexDirection: 'row' },
  overlappingMedal: { marginLeft: -spacing.md },
  title: { flexShrink: 0 },
  names: { flexShrink: 1 },
}));
