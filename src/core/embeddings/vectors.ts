/** Equals the cosine similarity when both vectors have unit length. */
export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Scales `vector` to unit length in place. A zero vector is left unchanged. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  for (let index = 0; index < vector.length; index++) {
    vector[index] = (vector[index] ?? 0) / length;
  }
  return vector;
}
