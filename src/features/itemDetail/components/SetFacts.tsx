import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { formatCount, formatDate } from '@/i18n/format';

/** Shows a set's piece count, launch or exit date, and confidence, omitting unknown values. */
export function SetFacts({ set }: { set: CatalogSet }): ReactElement | null {
  const { t } = useTranslation();
  const { pieces, status, valuation } = set;
  const date = status === 'upcoming' ? set.launchDate : set.exitDate;

  const stats: { label: string; value: string }[] = [];
  if (pieces > 0) stats.push({ label: t('catalog.detail.pieces'), value: formatCount(pieces) });
  if (date && status && status !== 'available') {
    stats.push({
      label: t(`catalog.detail.dateLabel.${status}`),
      value: formatDate(date, 'monthYear'),
    });
  }
  if (valuation) {
    stats.push({
      label: t('catalog.score.confidence'),
      value: t('catalog.score.outOf100', { score: valuation.confidence }),
    });
  }
  if (stats.length === 0) return null;

  return (
    <Card>
      {/* With no-break spaces, a narrow row stacks instead of wrapping each value. */}
      <StatRow
        stats={stats.map(({ label, value }) => ({ label, value: value.replaceAll(' ', '\u00A0') }))}
      />
    </Card>
  );
}
