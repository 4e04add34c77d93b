/** About thirty words. In a longer passage, the vectors of different subjects cancel out. */
const MAX_PASSAGE_LENGTH = 170;

const PARAGRAPH_BREAK = /\n\s*\n/;
const SENTENCE_BREAK = /(?<=[.!?]) |\n/;
const FRAGMENT_PATTERN = new RegExp(
  `\\S.{0,${MAX_PASSAGE_LENGTH - 1}}(?!\\S)|\\S{${MAX_PASSAGE_LENGTH}}`,
  'g',
);

/** Splits `text` into runs of whole sentences that are short enough to have one subject. */
export function splitPassages(text: string): string[] {
  return text.split(PARAGRAPH_BREAK).flatMap(splitParagraph);
}

function splitParagraph(paragraph: string): string[] {
  const fragments = paragraph
    .split(SENTENCE_BREAK)
    .flatMap((sentence) => sentence.match(FRAGMENT_PATTERN) ?? []);

  const passages: string[] = [];
  for (const fragment of fragments) {
    const length = (passages.at(-1)?.length ?? Infinity) + fragment.length;
    passages.push(length < MAX_PASSAGE_LENGTH ? `${passages.pop()}\n${fragment}` : fragment);
  }
  return passages;
}
