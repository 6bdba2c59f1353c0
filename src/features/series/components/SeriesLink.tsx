import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/features/completion/components/GroupRow';
import { useSetGroups } from '@/features/completion/hooks/useSetGroups';

/** The way from a collectible's page to its checklist. Nothing if the series has no entries yet. */
export function SeriesLink({ seriesNumber }: { seriesNumber: string }): ReactElement | null {
  const { t } = useTranslation();
  const group = useSetGroups('series').data?.find(({ key }) => key === seriesNumber);
  if (!group) return null;
  return (
    <GroupRow group={group} title={t('series.checklistOf', { name: group.name })} isFirst isLast />
  );
}
