export type Random = () => number;

export type WeightedValue = {
  value: number;
  weight: number;
};

export type Distribution = {
  values: number[];
  cumulativeWeights: number[];
};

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

export function createDistribution(weightedValues: WeightedValue[]): Distribution {
  let totalWeight = 0;
  return {
    values: weightedValues.map(({ value }) => value),
    cumulativeWeights: weightedValues.map(({ weight }) => (totalWeight += weight)),
  };
}

export function sampleValue({ values, cumulativeWeights }: Distribution, random: Random): number {
  let low = 0;
  let high = values.length - 1;
  const targetWeight = random() * (cumulativeWeights[high] ?? 0);
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((cumulativeWeights[middle] ?? 0) <= targetWeight) low = middle + 1;
    else high = middle;
  }
  return values[low] ?? 0;
}
