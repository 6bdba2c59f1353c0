import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Completion } from '@/domain/completion/checklist';

/** Keeps one set of a thousand visible. */
const MIN_STARTED_PROGRESS = 0.04;

type Props = Pick<ComponentProps<typeof ProgressBar>, 'variant' | 'style'> & {
  completion: Completion;
};

export function CompletionBar({ completion, ...barProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { ownedCount, totalCount } = completion;
  return (
    <ProgressBar
      {...barProps}
      progress={ownedCount > 0 ? Math.max(MIN_STARTED_PROGRESS, ownedCount / totalCount) : 0}
      accessibilityLabel={t('completion.ownedProgress', { ownedCount, totalCount })}
    />
  );
}
