export type Random = () => number;

export type WeightedValue = {
  value: number;
  weight: number;
};

/** Each value is drawn with a probability proportional to its weight. */
export type Distribution = WeightedValue[];

/** Marsaglia's xorshift32. Returns values in [0, 1); `seed` must not be 0. */
export function createRandom(seed: number): Random {
  const state = Int32Array.of(seed);
  return () => {
    let bits = state[0] ?? seed;
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    state[0] = bits;
    return (bits >>> 0) / 2 ** 32;
  };
}

/** Scales the weights so that they sum to `share`. */
export function scaleWeights(share: number, weightedValues: WeightedValue[]): WeightedValue[] {
  const totalWeight = weightedValues.reduce((sum, { weight }) => sum + weight, 0);
  return weightedValues.map(({ value, weight }) => ({
    value,
    weight: (share * weight) / totalWeight,
  }));
}

/**
 * Returns a function that draws from the distribution at an index, or gives `undefined` if that is
 * empty. Training is bound by cache misses, so all the distributions are packed into flat arrays.
 */
export function createSampler(distributions: Distribution[], random: Random) {
  let valueCount = 0;
  const ends = Int32Array.from(distributions, ({ length }) => (valueCount += length));
  const values = Int32Array.from(distributions.flat(), ({ value }) => value);
  const cumulativeShares = Float32Array.from(distributions.flatMap(listCumulativeShares));

  return function sampleValue(distributionIndex: number): number | undefined {
    let low = distributionIndex === 0 ? 0 : (ends[distributionIndex - 1] ?? 0);
    let high = (ends[distributionIndex] ?? 0) - 1;
    if (high < low) return undefined;
    const targetShare = random();
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((cumulativeShares[middle] ?? 0) <= targetShare) low = middle + 1;
      else high = middle;
    }
    return values[low];
  };
}

function listCumulativeShares(distribution: Distribution): number[] {
  let totalShare = 0;
  return scaleWeights(1, distribution).map(({ weight }) => (totalShare += weight));
}
