import { expect, test } from '@playwright/test';

import { findFaults } from './support/checkReader';
import { damageBytes, repeatSpan } from './support/damage';
import { READERS } from './support/readers';
import { SEED } from './support/seed';
import { createRandom } from '../../bench/support/generateEntries';

const CASE_COUNT = Number(process.env.CASES ?? 500);
const REPETITION_LENGTH = 100_000;
const CPU_LIMIT_MS = 3_000;

for (const [name, reader] of Object.entries(READERS)) {
  test(`${name}: damaged input gets a result or a quick refusal`, async () => {
    const random = createRandom(SEED);

    const faults = await findFaults(reader, {
      caseCount: CASE_COUNT,
      createInput: (sample) => reader.damageInput(random, sample),
      cpuLimitMs: CPU_LIMIT_MS,
    });

    expect(faults).toEqual([]);
  });

  if (reader.damageInput === damageBytes) continue;

  test(`${name}: a long repetition gets a result or a quick refusal`, async () => {
    const random = createRandom(SEED);

    const faults = await findFaults(reader, {
      caseCount: CASE_COUNT / 10,
      createInput: (sample) => repeatSpan(random, sample, REPETITION_LENGTH),
      cpuLimitMs: CPU_LIMIT_MS,
    });

    expect(faults).toEqual([]);
  });
}
