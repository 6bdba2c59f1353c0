import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Card } from '@/components/ui/Card';
import { InfoButton } from '@/components/ui/InfoButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { SCORE_FACTORS, type Valuation } from '@/domain/catalog/catalog';
import { createStyles, MAX_FONT_SCALE } from '@/theme';

import { ScoreExplanation } from './ScoreExplanation';

const FACTOR_NAME_WIDTH = 80;
const FACTOR_SCORE_WIDTH = 28;

export function BrickScoreCard({ valuation }: { valuation: Valuation }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { brickScore, factors } = valuation;

  return (
    <Card style={!isCompact && styles.columns}>
      <View style={[styles.score, isCompact && styles.compactScore]}>
        <View style={styles.title}>
          <Typography variant="heading" accessibilityRole="header">
            {t('catalog.score.title')}
          </Typography>
          <InfoButton title={t('catalog.score.sheetTitle')}>
            <ScoreExplanation />
          </InfoButton>
        </View>
        <ScoreRing
          score={brickScore}
          accessibilityLabel={t('catalog.score.label', { score: brickScore })}
        />
      </View>
      <View style={styles.factors}>
        {SCORE_FACTORS.map((factor) => (
          <FactorRow
            key={factor}
            name={t(`catalog.score.factors.${factor}`)}
            score={factors[factor]}
          />
        ))}
      </View>
    </Card>
  );
}

function FactorRow({ name, score }: { name: string; score: number | null }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      accessible
      accessibilityLabel={`${name} ${score ?? t('common.unknown')}`}
      style={styles.factor}
    >
      <Typography
        variant="caption"
        tone="secondary"
        style={{ width: FACTOR_NAME_WIDTH * fontScale }}
      >
        {name}
      </Typography>
      {score === null ? (
        <Typography variant="footnote" tone="secondary" align="right" style={styles.bar}>
          {t('common.unknown')}
        </Typography>
      ) : (
        <>
          <View aria-hidden style={styles.bar}>
            <ProgressBar progress={score / 100} accessibilityLabel={name} />
          </View>
          <Typography
            variant="captionStrong"
            align="right"
            tabular
            style={{ width: FACTOR_SCORE_WIDTH * fontScale }}
          >
            {score}
          </Typography>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.lg },
  score: { justifyContent: 'space-between', gap: spacing.md },
  compactScore: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  factors: { flexGrow: 1, gap: spacing.xs, paddingTop: 2 },
  factor: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
}));
