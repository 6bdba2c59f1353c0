import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { getVerdict } from '@/domain/valuation/verdict';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { useShelfSets } from '../hooks/useShelfSets';

/** The count of a shelf scan and the verdict of its latest set, shown over the camera. */
export function ShelfSummary(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const isCompact = useIsCompact();
  const { data: sets = [] } = useShelfSets();
  const [latestSet] = sets;

  if (!latestSet) {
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
      {!isCompact && <CatalogPicture item={latestSet} size={44} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {t('scanner.shelf.found', { count: sets.length })}
        </Typography>
        <View style={styles.latestSet}>
          <VerdictBadge code={getVerdict(latestSet, exchange).code} size="small" />
          <Typography variant="caption" tone="secondary" numberOfLines={1} style={styles.name}>
            {latestSet.name}
          </Typography>
        </View>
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
  text: { flex: 1, gap: 3 },
  latestSet: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flex: 1, minWidth: 72 },
}));
