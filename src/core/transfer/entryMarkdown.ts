import { stringify as stringifyYaml } from 'yaml';

import { isMedia } from '@/core/attachments/mediaTypes';
import { splitLines } from '@/core/checklists/parseItems';
import { formatAmount } from '@/core/meals/amounts';

import type {
  AttachmentProperties,
  DishProperties,
  EntryProperties,
  ItemProperties,
  ReplyProperties,
  TableProperties,
} from './entryProperties';

/** Each value stays on one line, where neither an editor nor a `---` inside it can change it. */
const YAML_OPTIONS = {
  lineWidth: 0,
  defaultKeyType: 'PLAIN',
  defaultStringType: 'QUOTE_DOUBLE',
  doubleQuotedAsJSON: true,
} as const;

/** The Markdown file of an entry: front matter, `body`, and a readable copy of its parts. */
export function formatEntryMarkdown(properties: EntryProperties, body: string): string {
  const frontMatter = `---\n${stringifyYaml(properties, YAML_OPTIONS)}---`;
  return `${joinParagraphs(frontMatter, body, formatParts(properties))}\n`;
}

/** Removes the copy of the parts from `text`. An edited copy stays, so that no edit is lost. */
export function extractEntryBody(properties: EntryProperties, text: string): string {
  const parts = formatParts(properties);
  const index = parts === '' ? -1 : `\n${text}\n`.lastIndexOf(`\n${parts}\n`);
  if (index < 0) return text;
  return joinParagraphs(text.slice(0, index).trimEnd(), text.slice(index + parts.length).trim());
}

export function joinParagraphs(...paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatParts({ items, dishes, table, attachments, replies }: EntryProperties): string {
  return joinParagraphs(
    items?.map(formatItem).join('\n'),
    dishes?.map(formatDish).join('\n'),
    table && formatTable(table),
    attachments?.map(formatAttachment).join('\n'),
    replies?.map(formatReply).join('\n\n'),
  ).trimEnd();
}

function prefixLines(text: string, prefix: string): string {
  return splitLines(text)
    .map((line) => (prefix + line).trimEnd())
    .join('\n');
}

function formatItem({ text, depth = 0, note, due, completed }: ItemProperties): string {
  const line = `- [${completed ? 'x' : ' '}] ${text}${due ? ` (due ${due})` : ''}`;
  return prefixLines(note ? `${line}\n${prefixLines(note, '  > ')}` : line, '    '.repeat(depth));
}

function formatDish({ name, unit, unitGrams, portions }: DishProperties): string {
  const dishUnit = { foodPortionId: null, unitName: unit ?? null, unitGrams: unitGrams ?? null };
  const portionLines = portions.map(
    ({ person, amount }) => `    - ${person}: ${formatAmount(amount, dishUnit, String)}`,
  );
  return [`- ${name}`, ...portionLines].join('\n');
}

function formatTable({ name, values }: TableProperties): string {
  const lines = values.map(({ label, value, unit = '' }) =>
    `- ${label}: ${splitLines(value).join(' ')} ${unit}`.trimEnd(),
  );
  return joinParagraphs(`**${name}**`, lines.join('\n'));
}

function formatAttachment({ name, type, path }: AttachmentProperties): string {
  const label = name.replace(/[[\]]/g, '\\$&');
  const url = path.replace(/[ %#()]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
  return `${isMedia({ mimeType: type }) ? '!' : ''}[${label}](${url})`;
}

function formatReply({ text, depth = 0, date }: ReplyProperties): string {
  return prefixLines(`**Reply, ${date}**\n\n${text}`, '> '.repeat(depth + 1));
}
