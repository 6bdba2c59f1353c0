import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';

import { TintedIcon } from './TintedIcon';
import { useIsCompact } from './useIsCompact';

/** The brick stack, with an icon that says what an empty state is about. */
export function BadgedIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View>
      <BrickIllustration />
      <View style={styles.badge}>
        <TintedIcon icon={icon} tone="brand" size={useIsCompact() ? 34 : 40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: -26, bottom: -18 } });
