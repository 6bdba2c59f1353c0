import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bar, BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/i18n/format';

import { formatValueBand } from '../formatValueBand';

type Props = { bandCounts: number[]; ownBand: number };

export function BandSpreadCard({ bandCounts, ownBand }: Props): ReactElement {
  const { t } = useTranslation();
  const bars = bandCounts.map((entryCount, valueBand): Bar => {
    const band = formatValueBand(valueBand);
    const isOwnBand = valueBand === ownBand;
    return {
      label: band,
      value: entryCount,
      valueLabel: formatCount(entryCount),
      tone: isOwnBand ? 'accent' : 'secondary',
      badgeLabel: isOwnBand ? t('leaderboard.spread.you') : undefined,
    };
  });

  return (
    <Card>
      <SectionHeader variant="card" title={t('leaderboard.spread.title')} />
      <BarChart bars={bars.reverse()} />
    </Card>
  );
}
