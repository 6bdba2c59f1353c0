import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

import { fitFontSize } from './fitFontSize';
import { Typography } from './Typography';
import { useLayoutWidth } from './useLayoutWidth';

/** A decimal separator with exactly two digits, and any currency symbol that follows. */
const CENTS_PATTERN = /[.,]\d{2}\D*$/;
const CENTS_SCALE = 0.64;

/** A formatted amount at display size with smaller cents. It shrinks to fit its parent's width. */
export function LargeAmount({ amount }: { amount: string }): ReactElement {
  const { colors, text } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const fontSize = fitFontSize(amount.length, text.display.fontSize * fontScale, width);

  return (
    <View onLayout={handleLayout}>
      <Typography
        variant="display"
        allowFontScaling={false}
        numberOfLines={1}
        // A fractional height would leave an unpainted edge on the shared collection card.
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {amount.replace(CENTS_PATTERN, '')}
        <Text style={{ fontSize: fontSize * CENTS_SCALE, color: colors.textSecondary }}>
          {CENTS_PATTERN.exec(amount)?.[0]}
        </Text>
      </Typography>
    </View>
  );
}
