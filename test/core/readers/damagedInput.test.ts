import { createRandom } from '../../../bench/support/generateEntries';
import { checkInput, findFaults } from '../../faults/support/checkReader';
import { READERS } from '../../faults/support/readers';
import { SEED } from '../../faults/support/seed';

/** `npm run faults` continues the same sequence of cases. */
const CASE_COUNT = 10;

describe.each(Object.entries(READERS))('%s', (_, reader) => {
  test('the undamaged sample is accepted', async () => {
    const { outcome } = await checkInput(reader, await reader.createSample());

    expect(outcome).toBe('accepted');
  });

  test('damaged input gets a result or a refusal', async () => {
    const random = createRandom(SEED);
    const createInput = (sample) => reader.damageInput(random, sample);

    expect(await findFaults(reader, { caseCount: CASE_COUNT, createInput })).toEqual([]);
  });
});
