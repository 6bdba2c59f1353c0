import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getVerdict } from '@/domain/valuation/verdict';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { formatSetStatus } from '@/features/catalog/marketLabels';
import { joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, useTheme } from '@/theme';

export const SET_PICTURE_HEIGHT = 176;
const STATUS_TONES = {
  upcoming: 'accent',
  available: 'gain',
  retiring: 'watch',
  retired: 'primary',
} as const;

export function SetSummary({ set }: { set: CatalogSet }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { radii } = useTheme();
  const verdict = getVerdict(set, useExchange());
  const facts = joinFacts([
    set.theme,
    String(set.year),
    set.pieces > 0 && t('catalog.detail.pieceCount', { count: set.pieces }),
  ]);

  return (
    <>
      <View>
        <CatalogPicture item={set} size={SET_PICTURE_HEIGHT} radius={radii.valueCard} />
        {set.status && (
          <View style={styles.status}>
            <Typography variant="micro" tone={STATUS_TONES[set.status]}>
              {formatSetStatus(set)}
            </Typography>
          </View>
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="title" accessibilityRole="header" style={styles.name}>
            {set.name}
          </Typography>
          <VerdictBadge code={verdict.code} />
        </View>
        <Typography variant="caption" tone="secondary">
          {facts}
        </Typography>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  status: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { gap: 2, paddingVertical: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
}));
