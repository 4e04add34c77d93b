import { Parser } from 'htmlparser2';

const MAX_NOTES_LENGTH = 4000;

const HTML_PATTERN = /<br\s?\/?>|<\/(?:a|b|div|i|li|p|span|u)>/i;
const LINE_BREAK_TAGS = new Set(['br', 'div', 'li', 'p']);

/** Converts a DESCRIPTION to plain text. Google Calendar writes HTML there. */
export function parseNotes(description: string): string {
  const text = HTML_PATTERN.test(description) ? stripTags(description) : description;
  return text.length > MAX_NOTES_LENGTH ? `${text.slice(0, MAX_NOTES_LENGTH)}…` : text;
}

function stripTags(html: string): string {
  const parts: string[] = [];
  const parser = new Parser({
    ontext: (text) => parts.push(text),
    onclosetag: (name) => parts.push(LINE_BREAK_TAGS.has(name) ? '\n' : ''),
  });
  parser.end(html);
  return parts.join('').trim();
}
