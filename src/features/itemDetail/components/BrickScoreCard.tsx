import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { SCORE_FACTORS, type CatalogSet, type Valuation } from '@/domain/catalog/catalog';
import { getVerdict } from '@/domain/valuation/verdict';
import { VerdictBanner } from '@/features/catalog/components/VerdictBanner';
import { formatVerdictReason } from '@/features/catalog/verdictReason';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone, MAX_FONT_SCALE } from '@/theme';

import { ScoreExplanationSheet } from './ScoreExplanationSheet';

const FACTOR_NAME_WIDTH = 76;
const FACTOR_SCORE_WIDTH = 26;

export function BrickScoreCard({
  set,
  valuation,
}: {
  set: CatalogSet;
  valuation: Valuation;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isExplaining, setIsExplaining] = useState(false);
  const exchange = useExchange();
  const verdict = getVerdict(set, exchange);
  const { brickScore, factors, confidence, trend90 } = valuation;

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('catalog.score.title')}
        action={{ label: t('catalog.score.howItWorks'), onPress: () => setIsExplaining(true) }}
      />
      <View style={[styles.body, !isCompact && styles.sideBySide]}>
        <ScoreRing
          score={brickScore}
          accessibilityLabel={t('catalog.score.label', { score: brickScore })}
        />
        <View style={styles.factors}>
          {SCORE_FACTORS.map((factor) => {
            const name = t(`catalog.score.factors.${factor}`);
            return (
              <View
                key={factor}
                accessible
                accessibilityLabel={`${name} ${factors[factor]}`}
                style={styles.factor}
              >
                <Typography
                  variant="caption"
                  tone="secondary"
                  style={{ width: FACTOR_NAME_WIDTH * fontScale }}
                >
                  {name}
                </Typography>
                <View aria-hidden style={styles.bar}>
                  <ProgressBar progress={(factors[factor] ?? 0) / 100} accessibilityLabel={name} />
                </View>
                <Typography
                  variant="captionStrong"
                  align="right"
                  tabular
                  style={{ width: FACTOR_SCORE_WIDTH * fontScale }}
                >
                  {factors[factor]}
                </Typography>
              </View>
            );
          })}
        </View>
      </View>
      <VerdictBanner code={verdict.code} reason={formatVerdictReason(verdict, exchange.currency)} />
      <StatRow
        stats={[
          {
            label: t('catalog.score.confidence'),
            value: t('catalog.score.outOf100', { score: confidence }),
          },
          {
            label: t('catalog.score.trend'),
            value: trend90 === null ? null : formatPercentChange(trend90),
            tone: getChangeTone(trend90),
          },
        ]}
      />
      <ScoreExplanationSheet visible={isExplaining} onClose={() => setIsExplaining(false)} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { alignItems: 'center', gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  factors: { flexGrow: 1, alignSelf: 'stretch', gap: spacing.xs },
  factor: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
}));
