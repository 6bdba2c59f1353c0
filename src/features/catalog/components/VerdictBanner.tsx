import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { VerdictCode } from '@/domain/valuation/verdict';
import { createStyles, getToneColors, useTheme } from '@/theme';

import { VERDICT_ICONS, VERDICT_TONES } from './VerdictBadge';

type Props = { code: VerdictCode; reason: string };

export function VerdictBanner({ code, reason }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const tone = VERDICT_TONES[code];
  const backgroundColor = getToneColors(useTheme().colors, tone).background;

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.banner, !isCompact && styles.inline, { backgroundColor }]}
    >
      <View style={styles.verdict}>
        <Icon icon={VERDICT_ICONS[code]} tone={tone} size={26} />
        <Typography
          variant={code === 'BUY' || code === 'PASS' ? 'screenTitle' : 'title'}
          tone={tone}
        >
          {t(`terms.verdict.${code}`)}
        </Typography>
      </View>
      <Typography variant="label" tone={tone} style={!isCompact && styles.inlineReason}>
        {reason}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineReason: { flex: 1 },
}));
