import type { KeyboardEvent } from 'react';
import { Platform, type AccessibilityActionEvent } from 'react-native';

import { moveRange } from '@/core/planner/overlaps';
import { SNAP_MINUTES, SNAP_MS } from '@/core/planner/timeGrid';
import type { TimeRange } from '@/core/time/clock';
import { addWallDays } from '@/core/time/wallClock';

/** One step of a drag, for keyboards and screen readers. */
export type Adjustment = {
  label: string;
  shortcut: string;
  getRange: (range: TimeRange) => TimeRange;
};

function changeDuration(range: TimeRange, changeMs: number): TimeRange {
  const endAt = range.endAt + changeMs;
  return endAt > range.startAt ? { startAt: range.startAt, endAt } : range;
}

const ADJUSTMENTS: Adjustment[] = [
  {
    label: `Move ${SNAP_MINUTES} minutes earlier`,
    shortcut: 'Alt+ArrowUp',
    getRange: (range) => moveRange(range, range.startAt - SNAP_MS),
  },
  {
    label: `Move ${SNAP_MINUTES} minutes later`,
    shortcut: 'Alt+ArrowDown',
    getRange: (range) => moveRange(range, range.startAt + SNAP_MS),
  },
  {
    label: 'Move to the previous day',
    shortcut: 'Alt+ArrowLeft',
    getRange: (range) => moveRange(range, addWallDays(range.startAt, -1)),
  },
  {
    label: 'Move to the next day',
    shortcut: 'Alt+ArrowRight',
    getRange: (range) => moveRange(range, addWallDays(range.startAt, 1)),
  },
  {
    label: `Shorten by ${SNAP_MINUTES} minutes`,
    shortcut: 'Shift+ArrowUp',
    getRange: (range) => changeDuration(range, -SNAP_MS),
  },
  {
    label: `Lengthen by ${SNAP_MINUTES} minutes`,
    shortcut: 'Shift+ArrowDown',
    getRange: (range) => changeDuration(range, SNAP_MS),
  },
];

const ACCESSIBILITY_ACTIONS = ADJUSTMENTS.map(({ label }) => ({ name: label, label }));
const SHORTCUTS = ADJUSTMENTS.map(({ shortcut }) => shortcut).join(' ');

function getShortcut({ ctrlKey, metaKey, altKey, shiftKey, key }: KeyboardEvent): string {
  return [ctrlKey && 'Control', metaKey && 'Meta', altKey && 'Alt', shiftKey && 'Shift', key]
    .filter(Boolean)
    .join('+');
}

/** Props that offer the adjustments as shortcuts in a browser, and as screen reader actions on phones. */
export function getAdjustmentProps(onAdjust: (adjustment: Adjustment) => void): object {
  if (Platform.OS === 'web') {
    return {
      'aria-keyshortcuts': SHORTCUTS,
      onKeyDown(event: KeyboardEvent) {
        const adjustment = ADJUSTMENTS.find(({ shortcut }) => shortcut === getShortcut(event));
        if (!adjustment) return;
        event.preventDefault();
        onAdjust(adjustment);
      },
    };
  }
  return {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      const adjustment = ADJUSTMENTS.find(({ label }) => label === nativeEvent.actionName);
      if (adjustment) onAdjust(adjustment);
    },
  };
}
