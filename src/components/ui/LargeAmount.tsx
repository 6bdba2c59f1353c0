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
  const unitText = amount.replace(CENTS_PATTERN, '');
  const centsText = amount.slice(unitText.length);
  const characterCount = unitText.length + centsText.length * CENTS_SCALE;
  const fontSize = fitFontSize(characterCount, text.display.fontSize * fontScale, width);

  return (
    <View onLayout={handleLayout}>
      <Typography
        variant="display"
        allowFontScaling={false}
        numberOfLines={1}
        // A fractional height would leave an unpainted edge on the shared collection card.
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {unitText}
        <Text style={{ fontSize: fontSize * CENTS_SCALE, color: colors.textSecondary }}>
          {centsText}
        </Text>
      </Typography>
    </View>
  );
}
