import type { EntryDocument } from '@/core/entries/entryDocument';
import { applyTextChanges } from '@/core/markdown/textChange';
import { findMarkdownTags, findPlainTextTags } from '@/core/markdown/textTags';

import { deduplicateLabels, getTagPath, isSameTag } from './tagLabel';

/** Returns the label that replaces `label`, or `null` to unlink the tag. */
export type LabelMapper = (label: string) => string | null;

export function listTextLabels({ title, body }: { title: string; body: string }): string[] {
  return [...findPlainTextTags(title), ...findMarkdownTags(body)].map((tag) => tag.label);
}

/** The tags of the document's text, then its chips. */
export function listDocumentLabels({ entry, entryTags }: EntryDocument): string[] {
  return deduplicateLabels([...listTextLabels(entry), ...entryTags.map((chip) => chip.label)]);
}

/** Adds a chip with the id `chipId`, unless the document has that tag. */
export function addDocumentTag(document: EntryDocument, label: string, chipId: string) {
  if (listDocumentLabels(document).some((other) => isSameTag(other, label))) return document;
  const chip = { id: chipId, entryId: document.entry.id, label };
  return { ...document, entryTags: [...document.entryTags, chip] };
}

export function removeDocumentTag(document: EntryDocument, label: string): EntryDocument {
  return mapDocumentTags(document, (other) => (isSameTag(other, label) ? null : other));
}

/** Renames or unlinks tags in the title, body and chips of `document`. */
export function mapDocumentTags(document: EntryDocument, mapLabel: LabelMapper): EntryDocument {
  const { entry, entryTags } = document;
  return {
    ...document,
    entry: {
      ...entry,
      title: mapTitleTags(entry.title, mapLabel),
      body: mapMarkdownTags(entry.body, mapLabel),
    },
    entryTags: entryTags.flatMap((chip) => {
      const label = mapLabel(chip.label);
      return label === null ? [] : [{ ...chip, label }];
    }),
  };
}

/** An unlinked tag is escaped: it reads as before, and saving the text does not link it again. */
export function mapMarkdownTags(source: string, mapLabel: LabelMapper): string {
  const changes = findMarkdownTags(source).map((tag) => ({
    ...tag,
    insert: mapLabel(tag.label) ?? `\\${tag.label}`,
  }));
  return applyTextChanges(source, changes);
}

/** A title has no escapes, so an unlinked tag loses its prefix. */
function mapTitleTags(title: string, mapLabel: LabelMapper): string {
  const changes = findPlainTextTags(title).map((tag) => ({
    ...tag,
    insert: mapLabel(tag.label) ?? getTagPath(tag.label),
  }));
  return applyTextChanges(title, changes);
}
