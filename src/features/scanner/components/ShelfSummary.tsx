import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { useShelfSets } from '../hooks/useShelfSets';
import { isShelfActive, useScannerStore } from '../scannerStore';
import { ShelfLatestSet } from './ShelfLatestSet';

/** The shelf list's count and latest set, over the camera. It stays after the scan is stopped. */
export function ShelfSummary(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const isScanningShelf = useScannerStore(isShelfActive);
  const isCompact = useIsCompact();
  const { data: sets = [] } = useShelfSets();
  const [latestSet] = sets;

  if (!latestSet) {
    if (!isScanningShelf) return null;
    return (
      <Card style={styles.card}>
        <TintedIcon icon={Library} size={44} />
        <Typography variant="label" tone="secondary" style={styles.text}>
          {t('scanner.shelf.emptySummary')}
        </Typography>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {!isCompact && <CatalogPicture item={latestSet.set} size={56} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {t('scanner.shelf.found', { count: sets.length })}
        </Typography>
        <ShelfLatestSet shelfSet={latestSet} />
      </View>
      <Button
        label={t('scanner.shelf.review')}
        variant="brand"
        size="small"
        onPress={() => router.push('/scan/shelf')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: 2 },
}));
