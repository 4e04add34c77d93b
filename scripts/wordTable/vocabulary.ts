import lemmatizer from 'wink-lemmatizer';

import { extractContentWords } from '@/core/embeddings/contentWords';

import type { Synset } from './wordNet';

export type VocabularyWord = {
  /** The lemma, then each inflection of it that occurs in WordNet. */
  forms: string[];
  /** The number of synsets that mention the word. */
  frequency: number;
};

const MIN_FREQUENCY = 4;
const MIN_HEADWORD_FREQUENCY = 2;
const MAX_RARE_HEADWORD_LENGTH = 9;
/** "wedding" stays apart from "wed" while "saw" joins "see", which is over this many times as common. */
const BASE_FORM_DOMINANCE = 5;

function createLemmatizer(synsets: Synset[]): (word: string) => string {
  const tagCounts = new Map<string, number>();
  for (const { partOfSpeech, senses } of synsets) {
    for (const { lemma, tagCount } of senses) {
      for (const key of [lemma, `${partOfSpeech}:${lemma}`]) {
        tagCounts.set(key, (tagCounts.get(key) ?? 0) + tagCount);
      }
    }
  }

  return (word) => {
    const baseForms = {
      noun: lemmatizer.noun(word),
      verb: lemmatizer.verb(word),
      adj: lemmatizer.adjective(word),
    };
    let best = { lemma: word, score: (tagCounts.get(word) ?? -1) * BASE_FORM_DOMINANCE };
    for (const [partOfSpeech, lemma] of Object.entries(baseForms)) {
      const score = tagCounts.get(`${partOfSpeech}:${lemma}`) ?? -Infinity;
      if (score > best.score) best = { lemma, score };
    }
    return best.lemma;
  };
}

export function buildVocabulary(synsets: Synset[]): VocabularyWord[] {
  const lemmatize = createLemmatizer(synsets);
  const lemmaByForm = new Map<string, string>();
  const usages = new Map<string, { forms: Set<string>; synsetIds: Set<string> }>();

  for (const { id, senses, definition, examples } of synsets) {
    const text = [...senses.map(({ lemma }) => lemma), definition, examples].join(' ');
    for (const form of extractContentWords(text)) {
      const lemma = lemmaByForm.get(form) ?? lemmatize(form);
      const usage = usages.get(lemma) ?? { forms: new Set([lemma]), synsetIds: new Set<string>() };
      usage.forms.add(form);
      usage.synsetIds.add(id);
      lemmaByForm.set(form, lemma);
      usages.set(lemma, usage);
    }
  }

  const headwords = new Set(synsets.flatMap(({ senses }) => senses.map(({ lemma }) => lemma)));
  return [...usages].flatMap(([lemma, usage]) => {
    const frequency = usage.synsetIds.size;
    const isUsefulHeadword =
      headwords.has(lemma) &&
      (frequency >= MIN_HEADWORD_FREQUENCY || lemma.length <= MAX_RARE_HEADWORD_LENGTH);
    // A lemma can itself be an inflection of another: "found" belongs to "find", not to "founded".
    const forms = [...usage.forms].filter((form) => (lemmaByForm.get(form) ?? lemma) === lemma);
    return frequency >= MIN_FREQUENCY || isUsefulHeadword ? [{ forms, frequency }] : [];
  });
}
