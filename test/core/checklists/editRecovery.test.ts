import { setImmediate as waitForWrites } from 'node:timers/promises';

import { listItems } from '@/core/checklists/checklistItems';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { createEditQueue } from '@/core/checklists/editQueue';
import {
  createEditRecovery,
  listUnsavedBatches,
  recoverChecklistEdits,
} from '@/core/checklists/editRecovery';

import { createTestServices } from '../../fakes/testServices';
import { addChecklist, formatLines } from '../../support/checklists';

let services, storage, entry, writeBatch, queue, recovery;
beforeEach(async () => {
  services = await createTestServices();
  storage = services.recoveryStorage;
  entry = await addChecklist(services, { lines: ['Pack'] });
  writeBatch = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
  queue = createEditQueue(writeBatch);
  recovery = createEditRecovery(storage, entry.id, queue);
});

async function enqueueItem(text) {
  const rows = createItemRowsFromText({ now: 0, generateId: services.generateId }, entry.id, text);
  const batch = { edits: [{ type: 'insert', rows, position: 'end' }] };
  queue.enqueueBatch(batch);
  await waitForWrites();
  return batch;
}

async function listRecoveredLines() {
  await recoverChecklistEdits(services.database, storage);
  return formatLines(await services.database.read((reader) => listItems(reader, entry.id)));
}

test('an edit whose write failed is stored at the next start', async () => {
  await enqueueItem('Leave');

  expect(await listRecoveredLines()).toEqual(['Pack', 'Leave']);
});

test('an edit whose write is interrupted by an exit is stored at the next start', async () => {
  writeBatch.mockReturnValue(new Promise(() => undefined));
  await enqueueItem('Leave');
  recovery.setExiting(true);

  expect(await listRecoveredLines()).toEqual(['Pack', 'Leave']);
});

test('a successful retry removes the recovery copy', async () => {
  await enqueueItem('Leave');
  writeBatch.mockResolvedValue(undefined);
  await queue.flushBatches();

  expect(storage.listKeys()).toEqual([]);
});

test('an edit that the recovery storage also rejects is kept for the next screen', async () => {
  jest.spyOn(storage, 'setItem').mockImplementation(() => {
    throw new Error('SQLITE_FULL');
  });
  const batch = await enqueueItem('Leave');

  expect(listUnsavedBatches(storage, entry.id)).toEqual([batch]);
});
