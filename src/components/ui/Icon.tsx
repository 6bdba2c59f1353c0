import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColors, useTheme, type Tone } from '@/theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export function Icon({ icon: Glyph, tone = 'primary', size = 20 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getToneColors(colors, tone).foreground} />
    </View>
  );
}
