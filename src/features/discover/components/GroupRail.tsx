import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { TAB_LIST_ROLE } from '@/components/ui/tabListRole';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { GROUP_KINDS, type GroupKind } from '@/domain/completion/setGroups';
import { TILE_GAP } from '@/features/catalog/hooks/useTileColumnCount';
import { useSetGroups } from '@/features/completion/hooks/useSetGroups';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { GROUP_TILE_SIZE, GroupTile } from './GroupTile';

const MAX_TILE_COUNT = 10;
const SKELETON_TILE_COUNT = 3;
const LIST_PATHS = { theme: '/themes', series: '/series' } as const;

/** The first themes or series in a horizontal scroll view, the user's own first. */
export function GroupRail(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const [selectedKind, setSelectedKind] = useState<GroupKind>('theme');
  const { data: groups, isError, refetch } = useSetGroups(selectedKind);

  const tiles = groups
    ?.slice(0, MAX_TILE_COUNT)
    .map((group) => <GroupTile key={group.key} group={group} />);
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} {...GROUP_TILE_SIZE} radius={18} />
      ))}
    </SkeletonGroup>
  );

  return (
    <View style={styles.rail}>
      <View style={styles.header}>
        <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
          {GROUP_KINDS.map((kind) => (
            <Touchable
              key={kind}
              accessibilityRole="tab"
              aria-selected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
              style={styles.tab}
            >
              <Typography
                variant="sectionTitle"
                tone={kind === selectedKind ? 'primary' : 'secondary'}
                style={kind !== selectedKind && styles.unselectedTitle}
              >
                {t(`completion.${kind}.title`)}
              </Typography>
            </Touchable>
          ))}
        </View>
        <TextLink
          label={t('common.seeAll')}
          onPress={() => router.push(LIST_PATHS[selectedKind])}
        />
      </View>
      {isError ? (
        <ReadFailureBanner onRetry={refetch} />
      ) : (
        <ScrollView
          key={selectedKind}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.tiles}
        >
          {tiles ?? skeleton}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, text, touchTarget }) => ({
  rail: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tabs: { flexDirection: 'row', gap: spacing.lg },
  tab: { minHeight: touchTarget, justifyContent: 'center' },
  unselectedTitle: { fontFamily: text.body.fontFamily },
  // The scroll view clips its content, so it extends over the tiles' shadows.
  scrollView: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.sm },
  tiles: { gap: TILE_GAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  skeleton: { flexDirection: 'row', gap: TILE_GAP },
}));
