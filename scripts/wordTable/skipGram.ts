/** Skip-gram with negative sampling: the first word of a random walk predicts the words after it. */
import { DIMENSION_COUNT } from '@/core/embeddings/embedder';

import { createSampler, type Distribution, type Random } from './sampling';
import type { VocabularyWord } from './vocabulary';

const ROUND_COUNT = 160;
const BATCHES_PER_ROUND = 12_000;
const CONTEXT_WORDS_PER_WALK = 5;
const NEGATIVE_WORDS_PER_WALK = 20;
/** The walks of a batch share their negative words, whose vectors then stay in the CPU's cache. */
const WALKS_PER_BATCH = 10;
const INITIAL_LEARNING_RATE = 0.04;
const START_FREQUENCY_EXPONENT = 0.5;
const NEGATIVE_FREQUENCY_EXPONENT = 0.75;

function createWordSampler(vocabulary: VocabularyWord[], exponent: number, random: Random) {
  const words = vocabulary.map(({ frequency }, value) => ({
    value,
    weight: frequency ** exponent,
  }));
  const sampleValue = createSampler([words], random);
  return () => sampleValue(0) ?? 0;
}

/** Returns one vector per word: the sum of its input and output vectors. */
export function trainVectors(
  vocabulary: VocabularyWord[],
  graph: Distribution[],
  random: Random,
): Float32Array[] {
  // An imported binding is read through a getter, which is too slow for the inner loops.
  const size = DIMENSION_COUNT;

  const inputs = new Float64Array(vocabulary.length * size).map(() => (random() - 0.5) / size);
  const outputs = new Float64Array(inputs.length);
  const input = new Float64Array(size);
  const updatedInput = new Float64Array(size);
  const sampleStartWord = createWordSampler(vocabulary, START_FREQUENCY_EXPONENT, random);
  const sampleNegativeWord = createWordSampler(vocabulary, NEGATIVE_FREQUENCY_EXPONENT, random);
  const sampleNeighbor = createSampler(graph, random);

  function walkToNextWord(word: number): number {
    let node = word;
    do {
      node = sampleNeighbor(node) ?? word;
    } while (node >= vocabulary.length);
    return node;
  }

  function trainPair(outputWord: number, label: 0 | 1, learningRate: number): void {
    const offset = outputWord * size;
    let score = 0;
    for (let index = 0; index < size; index++) {
      score += (input[index] ?? 0) * (outputs[offset + index] ?? 0);
    }
    const step = learningRate * (label - 1 / (1 + Math.exp(-score)));
    for (let index = 0; index < size; index++) {
      const output = outputs[offset + index] ?? 0;
      updatedInput[index] = (updatedInput[index] ?? 0) + step * output;
      outputs[offset + index] = output + step * (input[index] ?? 0);
    }
  }

  function trainWalk(negativeWords: number[], learningRate: number): void {
    const startWord = sampleStartWord();
    input.set(inputs.subarray(startWord * size, (startWord + 1) * size));
    updatedInput.set(input);
    let contextWord = startWord;
    for (let position = 0; position < CONTEXT_WORDS_PER_WALK; position++) {
      contextWord = walkToNextWord(contextWord);
      trainPair(contextWord, 1, learningRate);
    }
    for (const negativeWord of negativeWords) trainPair(negativeWord, 0, learningRate);
    inputs.set(updatedInput, startWord * size);
  }

  for (let round = 0; round < ROUND_COUNT; round++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - round / ROUND_COUNT);
    for (let batch = 0; batch < BATCHES_PER_ROUND; batch++) {
      const negativeWords = Array.from({ length: NEGATIVE_WORDS_PER_WALK }, sampleNegativeWord);
      for (let walk = 0; walk < WALKS_PER_BATCH; walk++) trainWalk(negativeWords, learningRate);
    }
    console.log(`Trained round ${round + 1} of ${ROUND_COUNT}`);
  }

  const sums = new Float32Array(inputs.map((value, index) => value + (outputs[index] ?? 0)));
  return vocabulary.map((_, word) => sums.subarray(word * size, (word + 1) * size));
}
