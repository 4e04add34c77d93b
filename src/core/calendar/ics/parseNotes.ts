import { extractTextLines } from '@/core/text/htmlText';
import { truncateText } from '@/core/text/truncateText';

const MAX_NOTES_LENGTH = 4000;

const HTML_PATTERN = /<br\s?\/?>|<\/(?:a|b|div|i|li|p|span|u)>/i;

/** Converts a DESCRIPTION to plain text. Google Calendar writes HTML there. */
export function parseNotes(description: string): string {
  const text = HTML_PATTERN.test(description)
    ? extractTextLines(description).join('\n')
    : description;
  return truncateText(text, MAX_NOTES_LENGTH);
}
