/** Options for `fc.assert`. The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 40 };
