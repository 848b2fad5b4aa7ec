import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last non-zero height, and the `onLayout` handler that measures it. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }

  return [height, handleLayout] as const;
}
