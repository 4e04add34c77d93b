import { splitPassages } from '@/core/embeddings/passages';

import type { EntryText, TextPart } from '../entryTexts';

/** `text` is what a result shows, and `embeddedText` is what its vector is made from. */
export type Passage = TextPart & { embeddedText: string };

/** The title is embedded with the first passage, as a few words alone are often ambiguous. */
export function listEntryPassages({ entry, parts }: EntryText): Passage[] {
  const [firstPassage = { source: 'body', text: '' } as const, ...otherPassages] = parts.flatMap(
    ({ source, text }) => splitPassages(text).map((passage) => ({ source, text: passage })),
  );
  return [
    { ...firstPassage, embeddedText: `${entry.title}\n${firstPassage.text}` },
    ...otherPassages.map((passage) => ({ ...passage, embeddedText: passage.text })),
  ];
}
