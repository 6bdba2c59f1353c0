import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import { isBandBacktested } from '@/domain/valuation/forecast';
import { useToday } from '@/runtime/useToday';

type Props = { set: CatalogSet; priceType: PriceType };

/** Says how often a set's forecast range holds. */
export function CoverageNote({ set, priceType }: Props): ReactElement {
  const { t } = useTranslation();
  const coverage = isBandBacktested(set, priceType, useToday()) ? 'tested' : 'untested';
  return (
    <Typography variant="footnote" tone="secondary">
      {t(`investor.coverage.${coverage}`)} {t('investor.disclaimer')}
    </Typography>
  );
}
