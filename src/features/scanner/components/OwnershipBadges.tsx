import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getItemKey, type ItemRef } from '@/domain/catalog/catalog';
import { useOwnedCount } from '@/features/portfolio/hooks/useOwnedCounts';
import { useWishedItemKeys } from '@/features/wishlists/hooks/useWishedItemKeys';

type Props = {
  item: ItemRef;
  /** Also says so when the user has no copy. */
  showsUnowned?: boolean;
};

/** "You own 2" and "On your wishlist", where true. */
export function OwnershipBadges({ item, showsUnowned = false }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useOwnedCount(item);
  const isWished = useWishedItemKeys().has(getItemKey(item));

  return (
    <View style={styles.badges}>
      {!!count && (
        <Badge label={t('terms.ownedCount', { count })} icon={Layers} tone="accent" size="small" />
      )}
      {showsUnowned && count === 0 && (
        <Badge label={t('scanner.bag.notOwned')} icon={Sparkles} tone="gain" size="small" />
      )}
      {isWished && (
        <Badge label={t('scanner.verdict.wished')} icon={Heart} tone="accent" size="small" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
