import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog';
import { getVerdict } from '@/domain/verdict';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { createStyles, useTheme } from '@/theme';

import { joinFacts } from '../itemLabels';
import { formatSetStatus } from '../marketLabels';
import { CatalogPicture } from './CatalogPicture';
import { VerdictBadge } from './VerdictBadge';

export const SET_PICTURE_HEIGHT = 176;

export function SetSummary({ set }: { set: CatalogSet }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { radii } = useTheme();
  const verdict = getVerdict(set, useExchange());
  const facts = joinFacts([
    set.theme,
    String(set.year),
    set.pieces > 0 && t('catalog.detail.pieceCount', { count: set.pieces }),
    formatSetStatus(set),
  ]);

  return (
    <>
      <CatalogPicture item={set} size={SET_PICTURE_HEIGHT} radius={radii.valueCard} isFullWidth />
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

const useStyles = createStyles(({ spacing }) => ({
  text: { gap: 2, paddingVertical: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
}));
