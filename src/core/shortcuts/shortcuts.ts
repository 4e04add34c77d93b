/** `key` is a `KeyboardEvent.key` value. The modifier is Command on Apple devices, else Control. */
export type KeyBinding = { key: string; hasModifier?: boolean };

export const SHORTCUTS = {
  newEntry: { key: 'n', description: 'New entry' },
  search: { key: '/', description: 'Search' },
  openFeed: { key: '1', description: 'Feed' },
  openPlanner: { key: '2', description: 'Planner' },
  openMeals: { key: '3', description: 'Meals' },
  openTrack: { key: '4', description: 'Track' },
  openSettings: { key: ',', description: 'Settings' },
  today: { key: 't', description: 'Go to today' },
  previousPeriod: { key: '[', description: 'Previous day, week or month' },
  nextPeriod: { key: ']', description: 'Next day, week or month' },
  newerEntry: { key: 'ArrowUp', description: 'Newer entry in the feed' },
  olderEntry: { key: 'ArrowDown', description: 'Older entry in the feed' },
  save: { key: 's', hasModifier: true, description: 'Save' },
  close: { key: 'Escape', description: 'Close or go back' },
  listShortcuts: { key: '?', description: 'List the shortcuts' },
} satisfies Record<string, KeyBinding & { description: string }>;

export type ShortcutName = keyof typeof SHORTCUTS;

const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as ShortcutName[];

export type HardwareKeyboard = {
  /**
   * Reports the keys that neither a text field nor a dialog consumed. `handleKey` returns whether
   * it acted on the key. Returns the unsubscribe function.
   */
  subscribe: (handleKey: (binding: KeyBinding) => boolean) => () => void;
};

export function findShortcut({ key, hasModifier = false }: KeyBinding): ShortcutName | undefined {
  return SHORTCUT_NAMES.find((name) => {
    const binding: KeyBinding = SHORTCUTS[name];
    return (
      binding.key.toLowerCase() === key.toLowerCase() &&
      Boolean(binding.hasModifier) === hasModifier
    );
  });
}
