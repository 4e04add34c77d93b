import type { MarkdownConfig } from '@lezer/markdown';

import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

const SAFE_URL_PATTERN = new RegExp(`^(?:https?://|mailto:|tel:|${APP_LINK_PREFIX})`, 'i');
const EMAIL_PATTERN = /^[\w.+-]+@[\w-]+(?:\.[\w-]+)+$/;

/** A run of address characters, in which brackets are balanced. */
const URL_BODY = String.raw`(?:[^\s<>()[\]"、。，]|\([^\s<>()]*\)|\[[^\s<>[\]]*\]){1,8000}`;
const BARE_URL_PATTERN = new RegExp(
  String.raw`\b(?:https?://|${APP_LINK_PREFIX}|tel:(?=[+\d]))${URL_BODY}(?<![?!.,:;*_~'’”])`,
  'iy',
);
const SCHEME_INITIAL_CODES = new Set([...'hHdDtT'].map((initial) => initial.charCodeAt(0)));

/** The URL that `destination` opens, or `null` unless it is a web, mail, phone or app link. */
export function toSafeUrl(destination: string): string | null {
  const address = destination.replace(/^<(.*)>$/, '$1');
  const scheme = SAFE_URL_PATTERN.exec(address)?.[0];
  // Android matches schemes case-sensitively.
  if (scheme) return scheme.toLowerCase() + address.slice(scheme.length);
  if (/^www\./i.test(address)) return `https://${address}`;
  return EMAIL_PATTERN.test(address) ? `mailto:${address}` : null;
}

/** GFM's autolinks miss app links, hosts without a dot, and a query that follows the host. */
export const BARE_URL_EXTENSION: MarkdownConfig = {
  parseInline: [
    {
      name: 'BareUrl',
      before: 'Autolink',
      parse(context, charCode, position) {
        if (!SCHEME_INITIAL_CODES.has(charCode)) return -1;
        BARE_URL_PATTERN.lastIndex = position - context.offset;
        const url = BARE_URL_PATTERN.exec(context.text)?.[0];
        return url ? context.addElement(context.elt('URL', position, position + url.length)) : -1;
      },
    },
  ],
};
