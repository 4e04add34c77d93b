/** Skip-gram with negative sampling: the first word of a random walk predicts the words after it. */
import { DIMENSION_COUNT } from '@/core/embeddings/embedder';

import { createDistribution, type Distribution, type Random, sampleValue } from './sampling';
import type { VocabularyWord } from './vocabulary';

const WALK_COUNT = 24_000_000;
const ROUND_COUNT = 200;
const CONTEXT_WORDS_PER_WALK = 5;
const NEGATIVES_PER_CONTEXT_WORD = 4;
const INITIAL_LEARNING_RATE = 0.04;
const START_FREQUENCY_EXPONENT = 0.5;
const NEGATIVE_FREQUENCY_EXPONENT = 0.75;

function createWordDistribution(vocabulary: VocabularyWord[], exponent: number): Distribution {
  return createDistribution(
    vocabulary.map(({ frequency }, value) => ({ value, weight: frequency ** exponent })),
  );
}

/** Returns one vector per word: the sum of its input and output vectors. */
export function trainVectors(
  vocabulary: VocabularyWord[],
  graph: Distribution[],
  random: Random,
): Float32Array[] {
  // An imported binding is read through a getter, which is too slow for the inner loops.
  const size = DIMENSION_COUNT;
  // V8 runs those loops over twice as fast on 64-bit arrays as on 32-bit ones.
  const inputs = new Float64Array(vocabulary.length * size).map(() => (random() - 0.5) / size);
  const outputs = new Float64Array(inputs.length);
  const input = new Float64Array(size);
  const updatedInput = new Float64Array(size);
  const startWords = createWordDistribution(vocabulary, START_FREQUENCY_EXPONENT);
  const negativeWords = createWordDistribution(vocabulary, NEGATIVE_FREQUENCY_EXPONENT);

  function walkToNextWord(word: number): number {
    let node = word;
    do {
      const edges = graph[node];
      node = edges?.values.length ? sampleValue(edges, random) : word;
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

  function trainWalk(learningRate: number): void {
    const startWord = sampleValue(startWords, random);
    input.set(inputs.subarray(startWord * size, (startWord + 1) * size));
    updatedInput.set(input);
    let contextWord = startWord;
    for (let position = 0; position < CONTEXT_WORDS_PER_WALK; position++) {
      contextWord = walkToNextWord(contextWord);
      trainPair(contextWord, 1, learningRate);
      for (let sample = 0; sample < NEGATIVES_PER_CONTEXT_WORD; sample++) {
        trainPair(sampleValue(negativeWords, random), 0, learningRate);
      }
    }
    inputs.set(updatedInput, startWord * size);
  }

  for (let round = 0; round < ROUND_COUNT; round++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - round / ROUND_COUNT);
    for (let walk = 0; walk < WALK_COUNT / ROUND_COUNT; walk++) trainWalk(learningRate);
    console.log(`Trained round ${round + 1} of ${ROUND_COUNT}`);
  }

  const sums = new Float32Array(inputs.map((value, index) => value + (outputs[index] ?? 0)));
  return vocabulary.map((_, word) => sums.subarray(word * size, (word + 1) * size));
}
