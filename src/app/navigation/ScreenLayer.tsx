import { Suspense, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { ScreenFocusContext } from '@/components/common/screenFocus';

/** One of several stacked screens. While invisible, it keeps its state, layout and scroll offset. */
export function ScreenLayer({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const isParentFocused = use(ScreenFocusContext);
  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.invisible]}
    >
      <ScreenFocusContext value={isVisible && isParentFocused}>
        <ErrorBoundary>
          <Suspense fallback={<LoadingIndicator />}>{children}</Suspense>
        </ErrorBoundary>
      </ScreenFocusContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, only `visibility` also takes the screen out of the tab order.
  invisible: Platform.select<ViewStyle & { visibility?: 'hidden' }>({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
