export const DIMENSION_COUNT = 128;

export type Embedder = {
  /** Vectors are comparable only if the same model produced them. */
  modelId: string;
  /** A unit vector of `DIMENSION_COUNT` values, or `null` if the model knows no word of `text`. */
  embed: (text: string) => Float32Array | null;
};

/** Loads the model on the first call. Resolves to `null` while it is unavailable. */
export type EmbedderLoader = () => Promise<Embedder | null>;
