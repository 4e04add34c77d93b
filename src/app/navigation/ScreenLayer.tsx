import { createContext, Suspense, use, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { ScreenFocusContext, ScreenPreloadContext } from '@/components/common/screenFocus';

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
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        StyleSheet.absoluteFill,
        !isVisible && styles.invisible,
        !isVisible && hasBeenVisible && styles.frozen,
      ]}
    >
      <FocusAnchor isActive={isTopLayer} />
      <ScreenFocusContext value={isVisible && isParentFocused}>
        <TopLayerContext value={isTopLayer}>
          <ScreenPreloadContext value={!hasBeenVisible}>
            <ErrorBoundary>
              <Suspense fallback={<LoadingIndicator />}>{children}</Suspense>
            </ErrorBoundary>
          </ScreenPreloadContext>
        </TopLayerContext>
      </ScreenFocusContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, this also takes the screen out of the tab order.
  invisible: Platform.select<ViewStyle & { visibility?: 'hidden' }>({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
  // Skips layout work. A preloaded screen is exempt, so that it is laid out before it is opened.
  frozen: Platform.select<ViewStyle & { contentVisibility?: 'hidden' }>({
    web: { contentVisibility: 'hidden' },
    default: {},
  }),
});
