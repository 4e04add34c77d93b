import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Uses `$CHROMIUM`, then a Chromium on the PATH, then Chrome in its standard location. */
export function getLaunchOptions(): LaunchOptions & { args: string[] } {
  const executablePath =
    (process.env.CHROMIUM as string | undefined) ??
    EXECUTABLE_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    // The browser itself may reach no other host either.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-gpu',
    ],
  };
}
