import { HOUR_MS } from '@/core/time/clock';
import { addDays, getDayRange, listDays, toDay, toInstant, toLocalTime } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addRoutine, buildDocument, runRoutinesAt } from '../../support/routines';

const TRANSITION_DAYS = listDays('2027-01-01', 365).filter(
  (day) => getDayRange(day).endAt - toInstant(day) !== 24 * HOUR_MS,
);

describe.each([TEST_DAY, ...TRANSITION_DAYS])('around %s', (day) => {
  const days = listDays(addDays(day, -1), 3);

  async function listBlockStarts(time) {
    const services = await createTestServices();
    services.clock.setTime(days[0], '00:00');
    await addRoutine(
      services,
      { time },
      buildDocument(services, { startAt: services.clock.now() }),
    );
    await runRoutinesAt(services, day, '04:00');
    const documents = await runRoutinesAt(services, days.at(-1), '23:59');
    return documents.map(({ entry }) => entry.startAt);
  }

  test.each(['00:00', '01:30', '02:30', '23:30'])(
    'a routine at %s runs once a day',
    async (time) => {
      expect((await listBlockStarts(time)).map(toDay)).toEqual(days);
    },
  );

  test('a block keeps its wall-clock time', async () => {
    expect((await listBlockStarts('09:00')).map(toLocalTime)).toEqual(['09:00', '09:00', '09:00']);
  });
});
