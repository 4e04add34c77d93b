/** About thirty words. In a longer passage, the vectors of different subjects cancel out. */
const MAX_PASSAGE_LENGTH = 170;

/** A shorter sentence or list item says too little, so the next one is joined to it. */
const MIN_PASSAGE_LENGTH = 40;

const PARAGRAPH_BREAK = /\n\s*\n/;
const SENTENCE_BREAK = /(?<=[.!?]) |\n/;
const FRAGMENT_PATTERN = new RegExp(
  `\\S.{0,${MAX_PASSAGE_LENGTH - 1}}(?!\\S)|\\S{${MAX_PASSAGE_LENGTH}}`,
  'g',
);

/** Splits `text` into pieces with one subject each: short paragraphs, and sentences of long ones. */
export function splitPassages(text: string): string[] {
  return text.split(PARAGRAPH_BREAK).flatMap(splitParagraph);
}

function splitParagraph(paragraph: string): string[] {
  if (paragraph.length <= MAX_PASSAGE_LENGTH) return [paragraph];
  const fragments = paragraph
    .split(SENTENCE_BREAK)
    .flatMap((sentence) => sentence.match(FRAGMENT_PATTERN) ?? []);

  const passages: string[] = [];
  for (const fragment of fragments) {
    const isPreviousShort = (passages.at(-1)?.length ?? Infinity) < MIN_PASSAGE_LENGTH;
    passages.push(isPreviousShort ? `${passages.pop()}\n${fragment}` : fragment);
  }
  return passages;
}
