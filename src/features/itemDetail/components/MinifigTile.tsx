import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { Minifig } from '@/domain/catalog/catalog';
import type { UnitPrice } from '@/domain/catalog/prices';
import { splitName } from '@/domain/catalog/splitName';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, MAX_FONT_SCALE, useTheme } from '@/theme';

const TILE_WIDTH = 74;

type Props = { minifig: Minifig; quantity: number; price: UnitPrice | null };

export function MinifigTile({ minifig, quantity, price }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, radii } = useTheme();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const width = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const amount = price && formatMoney(price.cents, currency);
  const priceLabel =
    amount !== null && price?.isEstimated ? t('catalog.minifigs.estimate', { amount }) : amount;
  const quantityLabel = formatQuantity(quantity);

  return (
    <Card
      accessibilityLabel={joinFacts([
        minifig.name,
        quantityLabel,
        priceLabel,
        minifig.exclusive && t('catalog.detail.exclusive'),
      ])}
      onPress={() => router.push(getItemPath(minifig))}
      style={[styles.tile, { width }]}
    >
      <CatalogPicture item={minifig} size={64} radius={radii.small} isFrameless />
      <Typography variant="micro" tone="secondary" align="center" numberOfLines={price ? 1 : 2}>
        {splitName(minifig.name).shortName}
      </Typography>
      {priceLabel !== null && (
        <Typography variant="captionStrong" align="center">
          {priceLabel}
        </Typography>
      )}
      <View style={styles.marks}>
        <Typography variant="micro">{quantityLabel}</Typography>
        {minifig.exclusive && <Star size={12} color={colors.brandShade} fill={colors.brand} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  tile: {
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
  marks: {
    position: 'absolute',
    top: 7,
    left: 7,
    right: 7,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
