import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/features/completion/components/GroupRow';
import { useSetGroups } from '@/features/completion/hooks/useSetGroups';

/** A row that opens the checklist of `seriesNumber`. Renders nothing if the series has no entries. */
export function SeriesLink({ seriesNumber }: { seriesNumber: string }): ReactElement | null {
  const { t } = useTranslation();
  const group = useSetGroups('series').data?.find(({ key }) => key === seriesNumber);
  if (!group) return null;
  return (
    <GroupRow group={group} title={t('series.checklistOf', { name: group.name })} isFirst isLast />
  );
}
