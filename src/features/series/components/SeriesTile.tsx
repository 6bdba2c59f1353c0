import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { getUnitPrice } from '@/domain/catalog/prices';
import { type ChecklistEntry, isOwned } from '@/domain/completion/checklist';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatTilePrice } from '@/features/completion/completionLabels';
import { MARK_SIZE, OwnedMark } from '@/features/completion/components/OwnedMark';
import { formatQuantity, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, useTheme } from '@/theme';

type Props = { entry: ChecklistEntry; isSelected: boolean; onToggle: () => void };

/** A tap selects the entry for adding, also as a spare. A long press opens its page. */
export function SeriesTile({ entry, isSelected, onToggle }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { set, copyCount } = entry;
  const price = getUnitPrice(set, 'new', exchange);
  const priceText = price && formatTilePrice(price, exchange.currency);
  const quantityText = formatQuantity(copyCount);
  const isNeeded = !isOwned(entry) && !isSelected;
  const ownership = isOwned(entry) ? t('terms.ownedCount', { count: copyCount }) : t('series.need');

  function getCaption(): string {
    // The caption is too narrow for both "Need" and "Est.".
    if (isNeeded && !price?.isEstimated) return joinFacts([t('series.need'), priceText]);
    if (isOwned(entry) && isSelected) return t('series.spare');
    return priceText ?? t('terms.noPrice');
  }

  function renderMark(): ReactElement {
    if (isNeeded) return <View style={styles.mark} />;
    if (!isSelected) return <OwnedMark />;
    return (
      <View style={[styles.mark, styles.selectedMark]}>
        <Plus size={14} strokeWidth={3} color={colors.onAccent} />
      </View>
    );
  }

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={joinFacts([set.name, ownership, priceText ?? t('terms.noPrice')])}
      aria-checked={isSelected}
      onPress={onToggle}
      onLongPress={() => router.push(getItemPath(set))}
      style={[styles.tile, isNeeded && styles.neededTile, isSelected && styles.selectedTile]}
    >
      <View style={[styles.picture, isNeeded && styles.neededPicture]}>
        <CatalogPicture item={set} size="tile" radius={12} isFrameless />
      </View>
      <Typography
        variant="captionStrong"
        tone={isNeeded ? 'secondary' : 'primary'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {set.name}
      </Typography>
      <Typography
        variant={isNeeded ? 'captionStrong' : 'footnote'}
        tone={isNeeded || isSelected ? 'accent' : 'secondary'}
        align="center"
        style={styles.caption}
      >
        {getCaption()}
      </Typography>
      <View style={styles.marks}>
        {renderMark()}
        {quantityText !== null && <Badge label={quantityText} tone="inverse" size="small" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: 5,
    paddingBottom: 7,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  neededTile: {
    borderStyle: 'dashed',
    borderColor: colors.switchTrackOff,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  picture: { height: 80 },
  neededPicture: { opacity: 0.4 },
  name: { flexGrow: 1, fontSize: 12, lineHeight: 15, letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 15, letterSpacing: -0.1 },
  marks: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
