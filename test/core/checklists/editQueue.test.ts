import { setImmediate as waitForWrites } from 'node:timers/promises';

import { createEditQueue } from '@/core/checklists/editQueue';
import { UserError } from '@/core/errors/userError';

let writeBatch, queue;
beforeEach(() => {
  writeBatch = jest.fn().mockResolvedValue(undefined);
  queue = createEditQueue(writeBatch);
});

async function enqueueBatches(...batches) {
  batches.forEach(queue.enqueueBatch);
  await waitForWrites();
}

function listWrittenEdits() {
  return writeBatch.mock.calls.map(([batch]) => batch.edits);
}

test('batches that arrive during a write share the next write', async () => {
  await enqueueBatches({ edits: ['a'] }, { edits: ['b'] }, { edits: ['c'] });

  expect(listWrittenEdits()).toEqual([['a'], ['b', 'c']]);
});

test('a batch that can be undone is written alone', async () => {
  const undoableBatch = { edits: ['c'], undoMessage: 'Moved' };
  await enqueueBatches({ edits: ['a'] }, { edits: ['b'] }, undoableBatch, { edits: ['d'] });

  expect(listWrittenEdits()).toEqual([['a'], ['b'], ['c'], ['d']]);
});

test('a batch stays pending when its write fails', async () => {
  writeBatch.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await enqueueBatches({ edits: ['a'] });

  expect(queue.getState()).toEqual({ pendingBatches: [{ edits: ['a'] }], hasFailed: true });
});

test('the next edit retries a failed batch first', async () => {
  writeBatch.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await enqueueBatches({ edits: ['a'] });
  await enqueueBatches({ edits: ['b'] });

  expect(listWrittenEdits()).toEqual([['a'], ['a', 'b']]);
});

test('an invalid batch is dropped, so it does not block the queue', async () => {
  writeBatch.mockRejectedValueOnce(new UserError('Invalid'));
  await enqueueBatches({ edits: ['a'] }, { edits: ['b'] });

  expect(listWrittenEdits()).toEqual([['a'], ['b']]);
});
