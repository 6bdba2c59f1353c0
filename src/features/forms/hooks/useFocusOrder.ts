import { useState } from 'react';
import type { TextInput } from 'react-native';

export interface FocusOrder {
  setInput: (index: number, input: TextInput | null) => void;
  /** Does nothing if no input is mounted at `index`. */
  focusInput: (index: number) => void;
}

function createFocusOrder(): FocusOrder {
  const inputsByIndex = new Map<number, TextInput | null>();
  return {
    setInput: (index, input) => void inputsByIndex.set(index, input),
    focusInput: (index) => inputsByIndex.get(index)?.focus(),
  };
}

/** Lets the keyboard's Next key move through the inputs of a list. The result is stable. */
export function useFocusOrder(): FocusOrder {
  const [focusOrder] = useState(createFocusOrder);
  return focusOrder;
}
