import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

/** An icon on a rounded square of its tone's tint. */
export function TintedIcon({ icon, tone = 'accent', size = 36 }: Props): ReactElement {
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
