import fc from 'fast-check';

import { removeUnusedFiles } from '@/core/attachments/fileCleanup';
import { SyncError } from '@/core/sync/syncError';
import { syncJournal } from '@/core/sync/syncJournal';
import { HOUR_MS } from '@/core/time/clock';

import { RANDOM_EDITS, WORD_PATTERN } from './randomEdits';
import { createFakeSyncTarget } from '../../fakes/fakeSyncPlatform';
import { PROPERTY_OPTIONS } from '../../support/properties';
import {
  createDevice,
  dumpJournal,
  interceptRequests,
  listRows,
  listValues,
  syncDevices,
} from '../../support/sync';

const DEVICE_COUNT = 3;
const MAX_SKEW_MS = 48 * HOUR_MS;
const MAX_SETTLING_ROUNDS = 4;

const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);

const editArbitrary = fc.record({
  deviceIndex: deviceIndexArbitrary,
  editName: fc.constantFrom(...Object.keys(RANDOM_EDITS)),
  choice: fc.nat(5),
});

/** A step is a request, a database write or a file write. */
const faultArbitrary = fc.record({
  kind: fc.constantFrom('none', 'dropRequest', 'dropResponse', 'repeat', 'delay', 'crash'),
  stepIndex: fc.nat(14),
});

/** The devices of one action sync at the same time. */
const syncArbitrary = fc.record({
  deviceIndexes: fc.uniqueArray(deviceIndexArbitrary, { minLength: 1 }),
  fault: faultArbitrary,
});

const scenarioArbitrary = fc.record({
  skews: fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  actions: fc.array(
    fc.oneof({ arbitrary: editArbitrary, weight: 2 }, { arbitrary: syncArbitrary, weight: 1 }),
    { maxLength: 80, size: 'max' },
  ),
});

/** Syncs `device` with `fault` injected. Returns the request that the network delayed, if any. */
async function syncWithFault(device, target, fault) {
  const injectedError = new SyncError('unreachable');
  const delayedRequests = [];
  let stepCount = 0;

  async function runLocalStep(runStep) {
    const stepIndex = stepCount++;
    if (fault.kind === 'crash' && stepIndex >= fault.stepIndex) throw injectedError;
    return runStep(stepIndex === fault.stepIndex ? fault.kind : 'none');
  }

  const faultyTarget = interceptRequests(target, (sendRequest) =>
    runLocalStep(async (kind) => {
      if (kind === 'dropResponse' || kind === 'repeat') await sendRequest();
      if (kind === 'delay') delayedRequests.push(sendRequest);
      if (kind === 'none' || kind === 'repeat') return sendRequest();
      throw injectedError;
    }),
  );

  const { database, fileStore, syncPlatform } = device;
  await syncJournal({
    ...device,
    database: { ...database, write: (write) => runLocalStep(() => database.write(write)) },
    fileStore: {
      ...fileStore,
      writeFile: (...args) => runLocalStep(() => fileStore.writeFile(...args)),
    },
    syncPlatform: { ...syncPlatform, openTarget: async () => faultyTarget },
  }).catch((error) => expect(error).toBe(injectedError));
  return delayedRequests;
}

function listWords(device) {
  return JSON.stringify(dumpJournal(device)).match(WORD_PATTERN) ?? [];
}

/** Returns the words that were written, and that no device removed while it could see them. */
async function runActions(devices, target, actions) {
  const keptWords = new Set();
  let delayedRequests = [];
  for (const [actionIndex, action] of actions.entries()) {
    for (const { clock } of devices) clock.advanceTime(1_000);
    if (action.editName) {
      const device = devices[action.deviceIndex];
      const word = `<${actionIndex}>`;
      const wordsBefore = listWords(device);
      await RANDOM_EDITS[action.editName](device, { choice: action.choice, word });
      await removeUnusedFiles(device);
      const wordsAfter = listWords(device);
      if (wordsAfter.includes(word)) keptWords.add(word);
      for (const oldWord of wordsBefore)
        if (!wordsAfter.includes(oldWord)) keptWords.delete(oldWord);
    } else {
      const syncs = action.deviceIndexes.map((index) =>
        syncWithFault(devices[index], target, action.fault),
      );
      const newlyDelayedRequests = (await Promise.all(syncs)).flat();
      for (const sendRequest of delayedRequests) await sendRequest();
      delayedRequests = newlyDelayedRequests;
    }
  }
  return [...keptWords];
}

async function syncUntilSettled(devices, target) {
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const pathsBefore = [...target.objects.keys()].join();
    await syncDevices(...devices);
    if ([...target.objects.keys()].join() === pathsBefore) return;
  }
  throw new Error(`The devices still push after ${MAX_SETTLING_ROUNDS} rounds.`);
}

function hasItemCycle(device) {
  const parentIds = new Map(
    listRows(device, 'checklistItems').map((item) => [item.id, item.parentItemId]),
  );
  const isInCycle = (id, pathIds) =>
    Boolean(id) && (pathIds.includes(id) || isInCycle(parentIds.get(id), [...pathIds, id]));
  return [...parentIds.keys()].some((id) => isInCycle(id, []));
}

function dumpDevice(device) {
  const { bytesByFileId } = device.fileStore;
  return {
    journal: dumpJournal(device),
    tagKeys: listValues(device, 'tags', 'key'),
    files: listValues(device, 'attachments', 'fileId').map((id) =>
      Buffer.from(bytesByFileId.get(id)).toString(),
    ),
  };
}

test('three devices with skewed clocks, faulty requests and crashes end identical and lose nothing', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ skews, actions }) => {
      const target = createFakeSyncTarget();
      const devices = [];
      for (const skewMs of skews) {
        devices.push(await createDevice(target));
        devices.at(-1).clock.advanceTime(skewMs);
      }
      await RANDOM_EDITS.addChecklist(devices[0], { word: 'Shared' });
      await syncDevices(...devices);

      const keptWords = await runActions(devices, target, actions);
      await syncUntilSettled(devices, target);
      const expected = dumpDevice(devices[0]);
      expect(listWords(devices[0])).toEqual(expect.arrayContaining(keptWords));
      expect(hasItemCycle(devices[0])).toBe(false);

      // A device that replays the whole history must reach the same journal, and change no other.
      devices.push(await createDevice(target));
      await syncUntilSettled(devices, target);
      for (const device of devices) expect(dumpDevice(device)).toEqual(expected);
    }),
    { ...PROPERTY_OPTIONS, numRuns: Number(process.env.SYNC_RUNS ?? PROPERTY_OPTIONS.numRuns) },
  ));
