import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';
import { BRICK_COLORS } from '@/theme/colors';

/** From left to right. */
const STEPS = [
  { rank: 2, width: '31%', minHeight: 82, backgroundColor: BRICK_COLORS.white },
  { rank: 1, width: '38%', minHeight: 102, backgroundColor: BRICK_COLORS.yellow },
  { rank: 3, width: '31%', minHeight: 68, backgroundColor: BRICK_COLORS.orange },
] as const;
const STUD_INDEXES = [0, 1, 2, 3];

/** The first three of `sets`, each on a brick whose height follows its rank. */
export function SetPodium({ sets }: { sets: ItemSummary[] }): ReactElement {
  const styles = useStyles();

  function renderStep({
    rank,
    width,
    minHeight,
    backgroundColor,
  }: (typeof STEPS)[number]): ReactElement | null {
    const set = sets[rank - 1];
    if (!set) return null;
    return (
      <View key={rank} style={{ width }}>
        <View style={styles.picture}>
          <CatalogPicture item={set} size="tile" isFrameless />
        </View>
        <View style={styles.studs}>
          {STUD_INDEXES.map((index) => (
            <View key={index} style={[styles.stud, { backgroundColor }]} />
          ))}
        </View>
        <View accessible style={[styles.brick, { minHeight, backgroundColor }]}>
          <Typography
            variant={rank === 1 ? 'screenTitle' : 'sectionTitle'}
            allowFontScaling={false}
            style={styles.print}
          >
            {rank}
          </Typography>
          <Typography
            variant="micro"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.print}
          >
            {set.name}
          </Typography>
        </View>
      </View>
    );
  }

  return <View style={styles.podium}>{STEPS.map(renderStep)}</View>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  picture: { aspectRatio: 1, marginHorizontal: spacing.xs },
  studs: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: spacing.xs },
  stud: {
    width: '15%',
    height: 6,
    marginBottom: -1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
  brick: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    padding: spacing.xs,
    borderBottomWidth: 4,
    borderColor: 'rgba(16, 22, 43, 0.18)',
    borderRadius: 5,
  },
  print: { color: colors.onBrand },
}));
