import { setTimeout as sleep } from 'node:timers/promises';

import { test } from '@playwright/test';

import { SEED } from './seed';
import { hasOpenTransaction } from './storedJournal';
import { createRandom } from '../../../bench/support/generateEntries';

const KILLS_PER_OPERATION = Number(process.env.KILLS ?? 20);

/** Some kills come just after the screen has reported success. */
const KILL_WINDOW_RATIO = 1.1;

/** The processes of the browser that `page` belongs to, and of no other. */
async function listProcessIds(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo.map(({ id }) => id);
}

function killProcess(processId) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    // A child process can exit by itself as soon as its parent is gone.
    if (error.code !== 'ESRCH') throw error;
  }
}

async function measureDurationMs(run) {
  const startTime = performance.now();
  await run();
  return performance.now() - startTime;
}

/** Kills the browser after `delayMs`, or when `run` ends. Returns the duration of a `run` that ended. */
async function killDuring(page, run, delayMs) {
  const processIds = await listProcessIds(page);
  const runPromise = measureDurationMs(run);
  const durationMs = await Promise.race([runPromise, sleep(delayMs, null)]);
  const closeEvent = page.context().waitForEvent('close');
  processIds.forEach(killProcess);
  // An interrupted `run` rejects, because its page is gone.
  await Promise.allSettled([runPromise, closeEvent]);
  return durationMs;
}

/**
 * Starts the browser again and again on one profile. Each start verifies what the previous kill
 * left, and is then killed during the function that `prepareOperation(page)` returns. The first
 * start measures that function instead, and the last one calls `finishWork(page)`.
 */
export async function runKillLoop(withBrowser, { prepareOperation, verifyStorage, finishWork }) {
  const random = createRandom(SEED);
  const counts = { kills: 0, beforeCompletion: 0, insideTransaction: 0 };

  async function verifyPreviousKill(page) {
    if (counts.kills === 0) return;
    if (await hasOpenTransaction(page)) counts.insideTransaction++;
    await verifyStorage(page);
  }

  let expectedDurationMs = await withBrowser(async (page) =>
    measureDurationMs(await prepareOperation(page)),
  );
  while (counts.kills < KILLS_PER_OPERATION) {
    const delayMs = random() * KILL_WINDOW_RATIO * expectedDurationMs;
    const durationMs = await withBrowser(async (page) => {
      await verifyPreviousKill(page);
      return killDuring(page, await prepareOperation(page), delayMs);
    });
    counts.kills++;
    if (durationMs === null) counts.beforeCompletion++;
    else expectedDurationMs = durationMs;
  }

  await withBrowser(async (page) => {
    await verifyPreviousKill(page);
    await finishWork(page);
    await verifyStorage(page);
  });
  console.log(`${test.info().title}:`, counts);
}
