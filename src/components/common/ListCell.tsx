import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { index: number; ref?: Ref<View | null> };

/**
 * A `CellRendererComponent` for FlashList, whose recycled cells are out of order in the page. It
 * makes Tab and screen readers follow `index` in browsers that support `reading-flow`.
 */
export function ListCell({ index, ref, ...props }: ListCellProps) {
  const viewRef = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => viewRef.current, []);

  useLayoutEffect(() => {
    const element: unknown = viewRef.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    element.style.setProperty('reading-order', String(index));
    element.parentElement?.style.setProperty('reading-flow', 'source-order');
  }, [index]);

  return <View {...props} ref={viewRef} />;
}
