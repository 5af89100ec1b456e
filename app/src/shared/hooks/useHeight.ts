import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that keeps it current. */
export function useHeight(guess: number) {
  const [height, setHeight] = useState(guess);
  const measure = (event: LayoutChangeEvent) =>
    setHeight(event.nativeEvent.layout.height);
  return [height, measure] as const;
}
