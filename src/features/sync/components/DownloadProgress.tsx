import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
    <View style={styles.container}>
      <ProgressBar progress={progress} accessibilityLabel={label} style={styles.bar} />
      <Typography variant="footnote" tone="secondary" tabular>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: 4 },
  bar: { height: 4 },
});
