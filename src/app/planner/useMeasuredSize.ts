import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export type Size = { width: number; height: number };

/** The size of the view that receives `onLayout`. Until its first layout, that of the window. */
export function useMeasuredSize() {
  const windowSize: Size = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A section that is not selected can be laid out without a size.
    if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
  }

  return { size: measuredSize ?? windowSize, onLayout };
}
