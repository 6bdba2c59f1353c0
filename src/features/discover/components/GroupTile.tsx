import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { GroupCompletion } from '@/domain/completion/setGroups';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatCompletion } from '@/features/completion/completionLabels';
import { CompletionBar } from '@/features/completion/components/CompletionBar';
import { getGroupHref } from '@/features/completion/getGroupHref';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

/** In points at the default text size. */
export const GROUP_TILE_SIZE = { width: 140, height: 116 };

export function GroupTile({ group }: { group: GroupCompletion }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const width = GROUP_TILE_SIZE.width * Math.max(1, useWindowDimensions().fontScale);
  const isStarted = group.ownedCount > 0;

  return (
    <Card onPress={() => router.push(getGroupHref(group))} style={[styles.tile, { width }]}>
      <View style={styles.picture}>
        <CatalogPicture item={group.cover} size="tile" />
      </View>
      <View style={styles.text}>
        <Typography variant="captionStrong" numberOfLines={1} style={styles.name}>
          {group.name}
        </Typography>
        <View style={styles.progress}>
          <Typography variant="footnote" tone="secondary">
            {isStarted
              ? formatCompletion(group)
              : t(`completion.${group.kind}.size`, { count: group.totalCount })}
          </Typography>
          {isStarted && <CompletionBar completion={group} style={styles.bar} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { maxWidth: 260, gap: 0, padding: spacing.xs, borderRadius: 18 },
  picture: { height: 64 },
  text: { padding: 5 },
  name: { letterSpacing: 0 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1, height: 4 },
}));
