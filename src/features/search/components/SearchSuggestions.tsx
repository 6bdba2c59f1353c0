import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import type { ItemKind } from '@/domain/catalog/catalog';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { createStyles } from '@/theme';

export function SearchSuggestions({
  kind,
  onSelect,
}: {
  kind: ItemKind;
  onSelect: (query: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const isCompact = useIsCompact();
  const suggestions = t(`catalog.search.suggestions.${kind}`, { returnObjects: true });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    >
      <SectionHeader title={t('catalog.search.suggestionsTitle')} />
      <View style={styles.grid}>
        {suggestions.map((query) => (
          <Card
            key={query}
            onPress={() => onSelect(query)}
            style={[styles.tile, isCompact && styles.fullWidth]}
          >
            <CatalogPicture item={{ kind, refId: query, name: query, theme: query }} size={44} />
            <Typography variant="captionStrong" style={styles.label}>
              {query}
            </Typography>
          </Card>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
  label: { flex: 1 },
}));
