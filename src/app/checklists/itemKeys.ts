import { Platform } from 'react-native';

import type { ItemCommand } from './itemCommands';

/** A browser reports modifiers. iOS and Android report only `key`. */
type KeyEvent = { key: string } & Partial<
  Pick<KeyboardEvent, 'altKey' | 'ctrlKey' | 'metaKey' | 'shiftKey' | 'isComposing'>
>;

type KeyMap = Partial<Record<string, ItemCommand>>;

const SHARED_KEYS: KeyMap = {
  'Alt+ArrowUp': 'up',
  'Alt+ArrowDown': 'down',
  'Alt+ArrowLeft': 'outdent',
  'Alt+ArrowRight': 'indent',
  'Mod+Enter': 'toggleCompletion',
  'Shift+Enter': 'openDetails',
};

const ROW_KEYS: KeyMap = { ...SHARED_KEYS, Enter: 'startEditing', Delete: 'remove' };

const INPUT_KEYS: KeyMap = {
  ...SHARED_KEYS,
  Tab: 'indent',
  'Shift+Tab': 'outdent',
  ArrowUp: 'editPrevious',
  ArrowDown: 'editNext',
  Escape: 'stopEditing',
};

/** On Apple keyboards these move the caret by a word. */
const APPLE_CARET_CHORDS = ['Alt+ArrowLeft', 'Alt+ArrowRight'];

function formatChord({ key, altKey, ctrlKey, metaKey, shiftKey }: KeyEvent): string {
  const modifiers = [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', shiftKey && 'Shift'];
  return [...modifiers.filter(Boolean), key].join('+');
}

export function isSubmitKey(event: KeyEvent): boolean {
  return formatChord(event) === 'Enter' && !event.isComposing;
}

/** The command for a key pressed while a row, or one of its buttons, has focus. */
export function getRowKeyCommand(event: KeyEvent): ItemCommand | undefined {
  return ROW_KEYS[formatChord(event)];
}

/** The command for a key pressed while an item's `text` is being edited. */
export function getInputKeyCommand(event: KeyEvent, text: string): ItemCommand | undefined {
  if (event.isComposing) return undefined;
  const chord = formatChord(event);
  if (chord === 'Backspace' && text === '') return 'editPrevious';
  const isAppleBrowser = Platform.OS === 'web' && navigator.userAgent.includes('Mac');
  return isAppleBrowser && APPLE_CARET_CHORDS.includes(chord) ? undefined : INPUT_KEYS[chord];
}
