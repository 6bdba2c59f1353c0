import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import type { Completion } from '@/domain/completion/checklist';
import { formatCount } from '@/i18n/format';

/** `12 of 21` as a screen's headline. */
export function CompletionCount({ ownedCount, totalCount }: Completion): ReactElement {
  const { t } = useTranslation();
  return (
    <Typography variant="display">
      {`${formatCount(ownedCount)} `}
      <Typography variant="title" tone="secondary">
        {t('completion.ofTotal', { totalCount })}
      </Typography>
    </Typography>
  );
}
