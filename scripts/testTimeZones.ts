/** Runs test/core/timeZones/ once for each zone. A Jest process cannot change its own zone. */
import { execFileSync } from 'node:child_process';

const TIME_ZONES = [
  'America/Los_Angeles',
  // Daylight saving skips midnight here.
  'America/Santiago',
  // A half-hour offset with daylight saving.
  'Australia/Adelaide',
  'Pacific/Auckland',
];

for (const timeZone of TIME_ZONES) {
  console.log(`Time zone: ${timeZone}`);
  execFileSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--runInBand', 'test/core/timeZones'],
    {
      env: { ...process.env, TEST_TIME_ZONE: timeZone },
      stdio: 'inherit',
    },
  );
}
