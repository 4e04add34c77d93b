import { createContext, Suspense, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { ScreenFocusContext } from '@/components/common/screenFocus';

import { FocusAnchor } from './FocusAnchor';

const TopLayerContext = createContext(true);

type ScreenLayerProps = {
  isVisible: boolean;
  /** Whether keyboard focus belongs in this layer. False for a pane beside the top screen. */
  isTop?: boolean;
  children: ReactNode;
};

/** One of several stacked screens. While invisible, it keeps its state, layout and scroll offset. */
export function ScreenLayer({ isVisible, isTop = isVisible, children }: ScreenLayerProps) {
  const isParentFocused = use(ScreenFocusContext);
  const isTopLayer = use(TopLayerContext) && isTop;
  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.invisible]}
    >
      <FocusAnchor isActive={isTopLayer} />
      <ScreenFocusContext value={isVisible && isParentFocused}>
        <TopLayerContext value={isTopLayer}>
          <ErrorBoundary>
            <Suspense fallback={<LoadingIndicator />}>{children}</Suspense>
          </ErrorBoundary>
        </TopLayerContext>
      </ScreenFocusContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, these also take the screen out of the tab order and out of layout work.
  invisible: Platform.select<ViewStyle & { visibility?: 'hidden'; contentVisibility?: 'hidden' }>({
    web: { visibility: 'hidden', contentVisibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
