import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, type ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A `ChipRow` with one selected chip, which it scrolls towards the centre of the screen. */
export function ChipTabs<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const scrollX = Math.max(0, (centersByValue[selectedValue] ?? 0) - windowWidth / 2);

  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollX, animated: true });
  }, [scrollX]);

  function storeCenter(value: Value, { x, width }: LayoutRectangle): void {
    setCentersByValue((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return (
    <ChipRow ref={rowRef}>
      {options.map(({ value, label }) => (
        <View key={value} onLayout={({ nativeEvent }) => storeCenter(value, nativeEvent.layout)}>
          <Chip
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
