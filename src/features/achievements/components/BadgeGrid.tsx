import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { BadgeCode, BadgeProgress } from '@/domain/achievements/badges';
import { createStyles } from '@/theme';

import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';

/** From this system text scale on, the grid has two columns instead of four. */
const LARGE_FONT_SCALE = 1.25;

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt !== null).length;
  const selectedBadge = badges.find(({ code }) => code === selectedCode);

  function renderBadge({ code, count, threshold, earnedAt }: BadgeProgress): ReactElement {
    const isEarned = earnedAt !== null;
    const name = t(`achievements.badge.${code}.name`);
    const status = isEarned
      ? t('achievements.earned')
      : t('achievements.progress', { count, threshold });
    return (
      <Touchable
        key={code}
        accessibilityLabel={t('achievements.badgeLabel', { name, status })}
        onPress={() => setSelectedCode(code)}
        style={[styles.cell, hasLargeText && styles.wideCell]}
      >
        <BadgeMedal code={code} isEarned={isEarned} size={isCompact ? 50 : 56} />
        <Typography
          variant="label"
          tone={isEarned ? 'primary' : 'secondary'}
          align="center"
          style={styles.name}
        >
          {name}
        </Typography>
        {!isEarned && (
          <Typography variant="micro" tone="secondary" align="center">
            {status}
          </Typography>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <Card>
        <SectionHeader
          variant="card"
          title={t('achievements.badges')}
          trailing={
            <Typography variant="caption" tone="secondary">
              {t('achievements.earnedCount', { count: earnedCount, total: badges.length })}
            </Typography>
          }
        />
        <View style={styles.grid}>{badges.map(renderBadge)}</View>
      </Card>
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedCode(null)} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  cell: { width: '25%', alignItems: 'center' },
  wideCell: { width: '50%' },
  name: { marginTop: 6 },
}));
