import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';

import type { EditCommand, EditorSnapshot } from '@/core/markdown/editing/editCommand';
import {
  hasInlineFormat,
  insertLink,
  toggleInlineFormat,
  type InlineFormat,
} from '@/core/markdown/editing/inlineFormats';
import {
  hasLineFormat,
  toggleLineFormat,
  type LineFormat,
} from '@/core/markdown/editing/lineFormats';
import { indentListItems, outdentListItems } from '@/core/markdown/editing/listCommands';
import { startTag } from '@/core/markdown/editing/tagCompletion';

export type FormatAction = {
  label: string;
  icon: LucideIcon;
  /** In CodeMirror's notation, where `Mod` is Cmd or Ctrl. */
  shortcut?: string;
  command: EditCommand;
  isActive?: (snapshot: EditorSnapshot) => boolean;
};

type Toggle = Pick<FormatAction, 'command' | 'isActive'>;

function createInlineToggle(format: InlineFormat): Toggle {
  return {
    command: (snapshot) => toggleInlineFormat(snapshot, format),
    isActive: (snapshot) => hasInlineFormat(snapshot, format),
  };
}

function createLineToggle(format: LineFormat): Toggle {
  return {
    command: (snapshot) => toggleLineFormat(snapshot, format),
    isActive: (snapshot) => hasLineFormat(snapshot, format),
  };
}

/** Most used first, since a narrow bar folds the rest away. */
export const FORMAT_ACTIONS: readonly FormatAction[] = [
  { label: 'Bold', icon: Bold, shortcut: 'Mod-b', ...createInlineToggle('bold') },
  { label: 'Italic', icon: Italic, shortcut: 'Mod-i', ...createInlineToggle('italic') },
  { label: 'Bulleted list', icon: List, ...createLineToggle('bulletList') },
  { label: 'Task', icon: SquareCheck, ...createLineToggle('task') },
  { label: 'Heading', icon: Heading, ...createLineToggle('heading') },
  { label: 'Tag', icon: Hash, command: startTag },
  { label: 'Quote', icon: TextQuote, ...createLineToggle('quote') },
  { label: 'Link', icon: Link, shortcut: 'Mod-Shift-k', command: insertLink },
  { label: 'Numbered list', icon: ListOrdered, ...createLineToggle('numberedList') },
  {
    label: 'Strikethrough',
    icon: Strikethrough,
    shortcut: 'Mod-Shift-x',
    ...createInlineToggle('strike'),
  },
  { label: 'Code', icon: Code, shortcut: 'Mod-e', ...createInlineToggle('code') },
  { label: 'Indent', icon: ListIndentIncrease, shortcut: 'Tab', command: indentListItems },
  { label: 'Outdent', icon: ListIndentDecrease, shortcut: 'Shift-Tab', command: outdentListItems },
];
