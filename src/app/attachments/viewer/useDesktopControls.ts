import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { MAX_SCALE, type Point } from '@/core/attachments/zoomTransform';

type DesktopControls = {
  onStep: (step: number) => void;
  onZoom: (factor: number, focus?: Point) => void;
  onClose: () => void;
};

const STEPS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const ZOOM_FACTORS_BY_KEY: Record<string, number> = {
  '+': 2,
  '=': 2,
  '-': 1 / 2,
  '0': 1 / MAX_SCALE,
};
const WHEEL_PIXELS_PER_DOUBLING = 200;

/** In a browser: arrow keys turn the page, the wheel and + - 0 zoom, and Back closes. */
export function useDesktopControls({ onStep, onZoom, onClose }: DesktopControls): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    // A focused video seeks with the arrow keys.
    if (hasModifier || event.target instanceof HTMLVideoElement) return;
    const step = STEPS_BY_KEY[event.key];
    const zoomFactor = ZOOM_FACTORS_BY_KEY[event.key];
    if (step) onStep(step);
    if (zoomFactor) onZoom(zoomFactor);
  });

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    // A pinch on a trackpad arrives as a wheel event, and would zoom the whole page.
    event.preventDefault();
    const focus = { x: event.x - window.innerWidth / 2, y: event.y - window.innerHeight / 2 };
    onZoom(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), focus);
  });

  const handleBack = useEffectEvent(onClose);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const subscription = new AbortController();
    const options = { capture: true, passive: false, signal: subscription.signal };
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('wheel', handleWheel, options);
    window.addEventListener('popstate', handleBack, options);
    return () => subscription.abort();
  }, []);
}
