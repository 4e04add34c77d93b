import { test as baseTest, expect } from '@playwright/test';

import { installJournal } from './installJournal';
import { seedSampleJournal } from '../../../dev/samples/sampleJournal';
import { startStaticServer } from '../../../scripts/staticServer';
import { createTestServices } from '../../fakes/testServices';

export { expect };

/** Runs in the page. Unlike `page.clock`, it leaves timers and animation frames real. */
export function shiftDate(offsetMs) {
  const SystemDate = (globalThis.SystemDate ??= Date);
  const getNow = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getNow()], newTarget),
    get: (target, property) => (property === 'now' ? getNow : target[property]),
  });
}

export const test = baseTest.extend({
  /** Patterns for the console errors and outside requests that a test causes on purpose. */
  expectedProblems: async ({}, provide) => provide([]),

  server: [
    async ({}, provide) => {
      const server = await startStaticServer('dist');
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, provide) => provide(server.origin),

  /** Fails the test on any unexpected console error, uncaught error or request to another origin. */
  context: async ({ context, baseURL, expectedProblems, serviceWorkers }, provide) => {
    // Without its service worker, the app's preloading fails whenever a test goes offline.
    if (serviceWorkers === 'block')
      expectedProblems.push(new RegExp(`ERR_INTERNET_DISCONNECTED ${baseURL}/`));
    const problems = [];
    context.on('console', (message) => {
      if (message.type() === 'error') problems.push(`${message.text()} ${message.location().url}`);
    });
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && new URL(url).origin !== baseURL)
        problems.push(`Request to ${url}`);
    });
    await provide(context);
    expect(
      problems.filter((problem) => !expectedProblems.some((pattern) => pattern.test(problem))),
    ).toEqual([]);
  },

  /**
   * Opens the app at `path`, with the browser's clock at the test clock's time. `seed` fills the
   * journal beforehand through core functions, and its result is returned.
   */
  openApp: async ({ page, context, baseURL, timezoneId }, provide) => {
    process.env.TZ = timezoneId;
    await provide(async ({ path = '/', seed = undefined, withSamples = false } = {}) => {
      const services = await createTestServices();
      if (withSamples) await seedSampleJournal(services);
      const seedResult = await seed?.(services);
      if (withSamples || seed) await installJournal(page, baseURL, services);

      await context.addInitScript(shiftDate, services.clock.now() - Date.now());
      await page.goto(typeof path === 'function' ? path(seedResult) : path);
      await page.getByRole('button').first().waitFor();
      return seedResult;
    });
  },
});
