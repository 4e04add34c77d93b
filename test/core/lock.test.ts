import { SYSTEM_PROMPT_TIMEOUT_MS, watchAbsence } from '@/core/lock/absence';
import { savePasscode, verifyPasscode, verifyRecoveryCode } from '@/core/lock/passcode';
import { MINUTE_MS } from '@/core/time/clock';

import { createTestServices } from '../fakes/testServices';

let services, database, clock, device;
beforeEach(async () => {
  services = await createTestServices();
  ({ database, clock, device } = services);
});

describe('passcode', () => {
  beforeEach(() =>
    savePasscode(services, { passcode: 'open sesame', recoveryCode: 'ABCD-EFGH-2345-6789' }),
  );

  async function failAttempts(attemptCount) {
    for (let index = 0; index < attemptCount; index++) {
      await expect(verifyPasscode(database, 'wrong')).rejects.toThrow('That is not the passcode.');
    }
  }

  test('is not stored as text', () => {
    expect(services.connection.serialize().includes('open sesame')).toBe(false);
  });

  test('is refused during the delay that follows five failures, even if correct', async () => {
    await failAttempts(5);

    await expect(verifyPasscode(database, 'open sesame')).rejects.toThrow('Try again in 1 min');
  });

  test('doubles the delay with each further failure', async () => {
    await failAttempts(5);
    clock.advanceTime(MINUTE_MS);
    await failAttempts(1);

    await expect(verifyPasscode(database, 'open sesame')).rejects.toThrow('Try again in 2 min');
  });

  test('is accepted once the delay has passed', async () => {
    await failAttempts(5);
    clock.advanceTime(MINUTE_MS);

    await expect(verifyPasscode(database, 'open sesame')).resolves.toBeUndefined();
  });

  test('has a recovery code that ignores letter case and separators', async () => {
    await expect(verifyRecoveryCode(database, ' abcd efgh 23456789')).resolves.toBeUndefined();
  });

  test('has no other recovery code', async () => {
    await expect(verifyRecoveryCode(database, 'ABCD-EFGH-2345-6788')).rejects.toThrow();
  });
});

describe('absence', () => {
  const onTimeout = jest.fn();
  beforeEach(() => {
    jest.useFakeTimers();
    onTimeout.mockClear();
  });

  test.each([
    ['leaving with no delay', 0, 'away', 0, true],
    ['returning within the delay', MINUTE_MS, 'away', MINUTE_MS - 1, false],
    ['returning after the delay', MINUTE_MS, 'away', MINUTE_MS, true],
    ['setting the clock back', MINUTE_MS, 'away', -1, true],
    ['using a picker', 0, 'inSystemPrompt', MINUTE_MS, false],
    ['abandoning a picker', 0, 'inSystemPrompt', SYSTEM_PROMPT_TIMEOUT_MS, true],
  ])('%s', (_, timeoutMs, presence, elapsedMs, isTimeoutExpected) => {
    watchAbsence(services, timeoutMs, onTimeout);
    device.emitPresence(presence);
    clock.advanceTime(elapsedMs);
    device.emitPresence('present');

    expect(onTimeout).toHaveBeenCalledTimes(isTimeoutExpected ? 1 : 0);
  });
});
