import { expect, test } from '@playwright/test';

import { findFaults } from './support/checkReader';
import { damageBytes, repeatSpan } from './support/damage';
import { READERS } from './support/readers';
import { SEED } from './support/seed';
import { createRandom } from '../../bench/support/generateEntries';

const CASE_COUNT = Number(process.env.CASES ?? 500);
const REPETITION_LENGTH = 50_000;

/** A repetition can be thousands of valid rows, which take time to store, export and back up. */
const getCpuLimitMs = (rowCount) => 3_000 + 3 * rowCount;

for (const [name, reader] of Object.entries(READERS)) {
  test(`${name}: damaged input gets a result or a quick refusal`, async () => {
    const random = createRandom(SEED);

    const faults = await findFaults(reader, {
      caseCount: CASE_COUNT,
      createInput: (sample) => reader.damageInput(random, sample),
      getCpuLimitMs,
    });

    expect(faults).toEqual([]);
  });

  if (reader.damageInput === damageBytes) continue;

  test(`${name}: a long repetition gets a result or a quick refusal`, async () => {
    const random = createRandom(SEED);

    const faults = await findFaults(reader, {
      caseCount: CASE_COUNT / 10,
      createInput: (sample) => repeatSpan(random, sample, REPETITION_LENGTH),
      getCpuLimitMs,
    });

    expect(faults).toEqual([]);
  });
}
