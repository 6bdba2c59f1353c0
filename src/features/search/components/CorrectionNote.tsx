import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeader } from '@/components/ui/ListHeader';
import { Typography } from '@/components/ui/Typography';

type Props = { correctedQuery?: string | null };

export function CorrectionNote({ correctedQuery }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!correctedQuery) return null;
  return (
    <ListHeader>
      <Typography variant="caption" tone="secondary">
        {t('catalog.search.corrected', { query: correctedQuery })}
      </Typography>
    </ListHeader>
  );
}
