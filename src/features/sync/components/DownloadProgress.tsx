import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useSyncState } from '@/runtime/useSyncState';

export function DownloadProgress(): ReactElement {
  const { t } = useTranslation();
  const progress = useSyncState((state) => state.progress);
  const label =
    progress < 1
      ? t('sync.downloading', { percent: Math.round(progress * 100) })
      : t('sync.saving');
  return (
    <Card>
      <Typography variant="label" tone="secondary" tabular>
        {label}
      </Typography>
      <ProgressBar progress={progress} accessibilityLabel={label} />
    </Card>
  );
}
