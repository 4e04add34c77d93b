import type { EntryKind } from '@/core/entries/entry';
import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

import type { CaptureRequest } from './captureRequest';

export type CaptureLink = {
  request: CaptureRequest;
  key: string | undefined;
  /** Chosen by the sender, so that sending the link again adds nothing. */
  requestId: string | undefined;
};

// Only the first "?" or "#" is a separator, so an unescaped "#tag" stays in its text.
const CAPTURE_LINK_PATTERN = /^(?:daystrand:\/*|https?:\/\/[^/]+\/)add\b\/?([^?#]*)[?#]?(.*)$/is;
// As in "salt & pepper": no "name=" follows it.
const LITERAL_AMPERSAND_PATTERN = /&(?![^&=]*=|$)/g;

export function isCaptureLink(url: string): boolean {
  return CAPTURE_LINK_PATTERN.test(url);
}

/** Names are read in any letter case, and a repeated parameter gives one line for each value. */
export function parseCaptureLink(url: string): CaptureLink {
  const [, path = '', query = ''] = CAPTURE_LINK_PATTERN.exec(url) ?? [];
  const values = new Map<string, string>();
  const searchParams = new URLSearchParams(query.replace(LITERAL_AMPERSAND_PATTERN, '%26'));
  for (const [name, value] of searchParams) {
    const previousValue = values.get(name.toLowerCase());
    values.set(name.toLowerCase(), previousValue ? `${previousValue}\n${value}` : value);
  }
  const { key, id, ...parameters } = Object.fromEntries(values);
  const action = path.replace(/\/$/, '').toLowerCase();
  return { request: { action, parameters }, key, requestId: id };
}

export function formatCaptureLink(
  linkPrefix: string,
  request: CaptureRequest,
  key: string,
): string {
  // A browser does not send the fragment to the host that serves the app.
  const separator = linkPrefix === APP_LINK_PREFIX ? '?' : '#';
  const query = new URLSearchParams({ key, ...request.parameters }).toString();
  return `${linkPrefix}add/${request.action}${separator}${query}`;
}

/** The link that opens an empty editor. It writes nothing, so it needs no key. */
export function getNewEntryLink(kind: EntryKind): string {
  return `${APP_LINK_PREFIX}new/${kind}`;
}
