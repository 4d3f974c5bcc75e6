import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null before its first layout, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A view on a hidden screen reports an empty size.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }
  return [size, handleLayout] as const;
}
