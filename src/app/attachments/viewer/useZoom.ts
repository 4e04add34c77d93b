import { useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/motion';
import { getAttachmentKind } from '@/core/attachments/mediaTypes';
import type { Size } from '@/core/attachments/thumbnails';
import {
  IDENTITY_TRANSFORM,
  panTransform,
  scaleTransform,
  type Point,
} from '@/core/attachments/zoomTransform';
import type { AttachmentRow } from '@/core/database/schema/attachments';

const TOGGLED_SCALE = 2.5;
const CENTER: Point = { x: 0, y: 0 };

export type Zoom = ReturnType<typeof useZoom>;

/** The zoom of the photo that is shown in `frame`. A video does not zoom. */
export function useZoom(frame: Size, attachment: AttachmentRow | undefined) {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const canZoom = attachment !== undefined && getAttachmentKind(attachment) === 'photo';
  const bounds = { frame, aspectRatio: attachment?.aspectRatio ?? frame.width / frame.height };

  function zoomBy(factor: number, focus?: Point) {
    'worklet';
    if (canZoom) transform.set(scaleTransform(transform.get(), factor, focus ?? CENTER, bounds));
  }

  function panBy(delta: Point) {
    'worklet';
    transform.set(panTransform(transform.get(), delta, bounds));
  }

  function toggleZoom(focus?: Point) {
    'worklet';
    if (!canZoom) return;
    const targetScale = transform.get().scale > 1 ? 1 : TOGGLED_SCALE;
    const target = scaleTransform(IDENTITY_TRANSFORM, targetScale, focus ?? CENTER, bounds);
    transform.set(withTiming(target, { duration: FADE_DURATION_MS }));
  }

  function resetZoom() {
    // A copy, because an animation changes its starting value in place.
    transform.set({ ...IDENTITY_TRANSFORM });
  }

  return { transform, canZoom, zoomBy, panBy, toggleZoom, resetZoom };
}
