/** Set SEED to explore other inputs and other moments. */
export const SEED = Number(process.env.SEED ?? 1);
