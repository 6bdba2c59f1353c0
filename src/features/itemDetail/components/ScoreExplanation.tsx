import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { SCORE_FACTORS } from '@/domain/catalog/catalog';
import { AmountRow } from '@/features/portfolio/components/AmountRow';

const FACTOR_ICONS = {
  retirement: CalendarClock,
  growth: TrendingUp,
  demand: Heart,
  supply: Package,
  theme: Shapes,
  pieceValue: ToyBrick,
};

const SCORE_BANDS = [
  { band: 'high', tone: 'gain' },
  { band: 'middle', tone: 'primary' },
  { band: 'low', tone: 'loss' },
] as const;

export function ScoreExplanation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Typography tone="secondary">{t('catalog.score.introduction')}</Typography>
      <Card variant="outlined">
        <SectionHeader variant="card" title={t('catalog.score.record.title')} />
        {SCORE_BANDS.map(({ band, tone }) => (
          <AmountRow
            key={band}
            label={t(`catalog.score.record.${band}.score`)}
            amount={t(`catalog.score.record.${band}.change`)}
            tone={tone}
          />
        ))}
        <Typography variant="footnote" tone="secondary">
          {t('catalog.score.record.note')}
        </Typography>
      </Card>
      <View>
        {SCORE_FACTORS.map((factor) => (
          <ListRow
            key={factor}
            icon={FACTOR_ICONS[factor]}
            title={t(`catalog.score.factors.${factor}`)}
            subtitle={t(`catalog.score.explanations.${factor}`)}
          />
        ))}
        <Divider />
        <ListRow
          icon={Gauge}
          title={t('catalog.score.confidence')}
          subtitle={t('catalog.score.confidenceExplanation')}
        />
      </View>
      <Typography variant="footnote" tone="secondary">
        {t('catalog.score.disclaimer')}
      </Typography>
    </>
  );
}
