import { extractContentWords } from '@/core/embeddings/contentWords';

import { type Distribution, scaleWeights, type WeightedValue } from './sampling';
import type { VocabularyWord } from './vocabulary';
import type { Synset } from './wordNet';

const SYNSET_EDGE_SHARES = { lemmas: 0.25, definition: 0.42, examples: 0.08, relations: 0.25 };
const WORD_EDGE_SHARES = { senses: 0.55, mentions: 0.45 };
const HYPONYM_FACTOR = 0.3;
const PROPER_NOUN_FACTOR = 0.3;
const MAX_COUNTED_TAGS = 25;

function getProperNounFactor(lemma = ''): number {
  return /^[A-Z]/.test(lemma) ? PROPER_NOUN_FACTOR : 1;
}

function getPopularity({ senses }: Synset): number {
  const tagCount = senses.reduce((sum, sense) => sum + sense.tagCount, 0);
  const popularity = Math.sqrt(1 + Math.min(tagCount, MAX_COUNTED_TAGS));
  return popularity * getProperNounFactor(senses[0]?.lemma);
}

/** The outgoing edges of each node. The words are the first nodes, and the synsets follow. */
export function buildWordGraph(vocabulary: VocabularyWord[], synsets: Synset[]): Distribution[] {
  const words = vocabulary.map(({ forms, frequency }, node) => ({
    node,
    forms,
    squaredIdf: Math.log(synsets.length / frequency) ** 2,
    senseEdges: [] as WeightedValue[],
    mentionEdges: [] as WeightedValue[],
  }));
  const wordByForm = new Map(words.flatMap((word) => word.forms.map((form) => [form, word])));
  const edgeBySynsetId = new Map(
    synsets.map((synset, index) => [
      synset.id,
      { value: words.length + index, weight: getPopularity(synset) },
    ]),
  );

  const synsetEdges = synsets.map((synset, index) => {
    const node = words.length + index;

    function linkWords(text: string): WeightedValue[] {
      const mentionedWords = extractContentWords(text).flatMap(
        (form) => wordByForm.get(form) ?? [],
      );
      return [...new Set(mentionedWords)].map((word) => {
        word.mentionEdges.push({ value: node, weight: getPopularity(synset) });
        return { value: word.node, weight: word.squaredIdf };
      });
    }

    for (const { lemma, tagCount } of synset.senses) {
      const weight = (1 + tagCount) * getProperNounFactor(lemma);
      wordByForm.get(lemma.toLowerCase())?.senseEdges.push({ value: node, weight });
    }
    const relationEdges = synset.relations.flatMap(({ synsetId, isHyponym }) => {
      const edge = edgeBySynsetId.get(synsetId);
      return edge ? [{ ...edge, weight: edge.weight * (isHyponym ? HYPONYM_FACTOR : 1) }] : [];
    });
    const lemmas = synset.senses.map(({ lemma }) => lemma).join(' ');

    return [
      ...scaleWeights(SYNSET_EDGE_SHARES.lemmas, linkWords(lemmas)),
      ...scaleWeights(SYNSET_EDGE_SHARES.definition, linkWords(synset.definition)),
      ...scaleWeights(SYNSET_EDGE_SHARES.examples, linkWords(synset.examples)),
      ...scaleWeights(SYNSET_EDGE_SHARES.relations, relationEdges),
    ];
  });
  const wordEdges = words.map(({ senseEdges, mentionEdges }) => [
    ...scaleWeights(WORD_EDGE_SHARES.senses, senseEdges),
    ...scaleWeights(WORD_EDGE_SHARES.mentions, mentionEdges),
  ]);

  return [...wordEdges, ...synsetEdges];
}
