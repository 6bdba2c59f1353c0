import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Castle from 'lucide-react-native/icons/castle';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Layers from 'lucide-react-native/icons/layers';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkenColor, lightenColor } from '@/components/artwork/mixColors';
import type { BadgeCode } from '@/domain/achievements/badges';
import { BRICK_COLORS, createStyles, useTheme } from '@/theme';

const MEDALS: Record<BadgeCode, { icon: LucideIcon; color: string }> = {
  sets1: { icon: ToyBrick, color: BRICK_COLORS.red },
  sets10: { icon: Layers, color: BRICK_COLORS.blue },
  sets50: { icon: Boxes, color: BRICK_COLORS.purple },
  sets100: { icon: Castle, color: BRICK_COLORS.teal },
  sets500: { icon: Crown, color: darkenColor(BRICK_COLORS.yellow, 0.2) },
  streak7: { icon: Flame, color: BRICK_COLORS.orange },
  streak30: { icon: CalendarCheck, color: BRICK_COLORS.pink },
  firstSale: { icon: HandCoins, color: BRICK_COLORS.green },
};

type Props = { code: BadgeCode; isEarned: boolean; size: number };

export function BadgeMedal({ code, isEarned, size }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { icon: Glyph, color } = MEDALS[code];

  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size, borderRadius: size / 3 }]}>
      {isEarned && (
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={lightenColor(color, 0.18)} />
              <Stop offset="1" stopColor={darkenColor(color, 0.14)} />
            </LinearGradient>
          </Defs>
          <Rect width={size} height={size} fill={`url(#${gradientId})`} />
        </Svg>
      )}
      <View style={!isEarned && styles.lockedGlyph}>
        <Glyph
          size={size * 0.46}
          color={isEarned ? lightenColor(color, 0.95) : colors.textSecondary}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  medal: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  lockedGlyph: { opacity: 0.7 },
}));
