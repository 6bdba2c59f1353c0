import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { joinFacts } from '@/i18n/format';
import { getThemeHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

/** The set's number, theme, year and status. The theme opens its page. */
export function SetCaption({ set }: { set: CatalogSet }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const lastFacts = joinFacts([String(set.year), set.status && t(`terms.status.${set.status}`)]);
  // The theme of a book or of gear would open an empty page, because a page lists neither.
  if (set.category === 'book' || set.category === 'gear') {
    return (
      <Typography variant="caption" tone="secondary">
        {joinFacts([set.refId, set.theme, lastFacts])}
      </Typography>
    );
  }

  return (
    <View style={styles.caption}>
      <Typography variant="caption" tone="secondary">{`${set.refId} ·`}</Typography>
      <Touchable
        accessibilityRole="link"
        onPress={() => router.push(getThemeHref(set.theme))}
        style={styles.link}
      >
        <Typography variant="captionStrong" tone="accent">
          {set.theme}
        </Typography>
      </Touchable>
      <Typography variant="caption" tone="secondary" aria-hidden>
        ·
      </Typography>
      <Typography variant="caption" tone="secondary">
        {lastFacts}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3 },
  // The touch target is 44 points high, and overflows the line.
  link: { flexShrink: 1, marginVertical: -13, paddingVertical: 13 },
});
