import type { DateOrder } from '@/core/time/parseDate';

import type { FrontMatter } from './frontMatter';
import { parseNoteDate, type NoteDate } from './noteDates';

export type PropertyReader = ReturnType<typeof createPropertyReader>;

const IGNORED_KEYS = ['cssclass', 'cssclasses'];

/** Each `take` function consumes the properties that it understands. */
export function createPropertyReader(frontMatter: FrontMatter, dateOrder: DateOrder | undefined) {
  const remaining = new Map(Object.entries(frontMatter));

  function takeText(key: string): string | undefined {
    const value = remaining.get(key);
    if (typeof value !== 'string') return undefined;
    remaining.delete(key);
    return value.trim();
  }

  /** Takes the first of `keys` that holds a date. */
  function takeDate(keys: readonly string[]): NoteDate | null {
    for (const key of keys.filter((candidate) => remaining.has(candidate))) {
      // Obsidian users link a date to its daily note: `[[2024-01-05]]`.
      const text = formatValue(remaining.get(key)).replace(/^\[\[|\]\]$/g, '');
      const date = parseNoteDate(text, dateOrder);
      if (!date) continue;
      remaining.delete(key);
      return date;
    }
    return null;
  }

  function takeNames(keys: readonly string[]): string[] {
    const values = keys.map((key) => remaining.get(key));
    for (const key of keys) remaining.delete(key);
    return values.flatMap(splitNames).filter((name) => name.trim() !== '');
  }

  /** The properties that an entry has no column for, as a Markdown list. */
  function formatRemaining(): string {
    return [...remaining]
      .filter(([key, value]) => !IGNORED_KEYS.includes(key) && formatValue(value) !== '')
      .map(([key, value]) => `- ${key}: ${formatValue(value)}`)
      .join('\n');
  }

  return { takeText, takeDate, takeNames, formatRemaining };
}

function splitNames(value: unknown): string[] {
  if (Array.isArray(value)) return value.map(formatValue);
  const text = formatValue(value);
  return text.split(/[,;]/.test(text) ? /[,;]/ : /\s/);
}

function formatValue(value: unknown): string {
  if (value === undefined || value === null) return '';
  if (Array.isArray(value)) return value.map(formatValue).join(', ');
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}
