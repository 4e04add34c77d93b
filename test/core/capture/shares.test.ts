import { getEditorSource, listDrafts } from '@/core/drafts/drafts';
import { readText } from '@/core/files/file';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import {
  processAllItems,
  queueShare,
  readPendingCaptures,
  selectColumn,
} from '../../support/capture';

const LINK = 'https://example.com/soup';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function readSharedDocument() {
  const [{ entryId }] = await processAllItems(services);
  const source = await services.database.read((reader) => getEditorSource(reader, entryId));
  return source.edit.document;
}

test('each share becomes its own draft, and no entry', async () => {
  queueShare(services, { texts: ['First'] });
  queueShare(services, { texts: ['Second'] });
  await processAllItems(services);

  const drafts = await services.database.read(listDrafts);
  expect(drafts.map(({ entry }) => entry.body)).toEqual(['Second', 'First']);
  expect(selectColumn(services, 'entries', 'id')).toEqual([]);
});

test.each([
  [
    { title: 'Soup', texts: ['', LINK] },
    { title: 'Soup', body: LINK },
  ],
  [{ texts: ['Try this', LINK] }, { title: '', body: `Try this\n\n${LINK}` }],
  [{ texts: [`Try ${LINK}`, LINK] }, { title: '', body: `Try ${LINK}` }],
  [
    { title: LINK, texts: [LINK, LINK] },
    { title: '', body: LINK },
  ],
  [
    { title: 'Two\nlines', texts: [LINK] },
    { title: '', body: `Two\nlines\n\n${LINK}` },
  ],
])('%j gives %j', async (share, expectedTexts) => {
  queueShare(services, share);

  expect((await readSharedDocument()).entry).toMatchObject(expectedTexts);
});

test('a shared file is copied into the file store', async () => {
  queueShare(services, { files: [createMemoryFile('plan.txt', 'Go north', 'text/plain')] });
  const [{ fileId, fileName }] = (await readSharedDocument()).attachments;

  expect(fileName).toBe('plan.txt');
  expect(await readText(await services.fileStore.getFile(fileId))).toBe('Go north');
});

test('a file that is too large is reported, and the rest of the share is kept', async () => {
  const largeFile = { ...createMemoryFile('film.zip', ''), byteCount: 5e9 };
  queueShare(services, { files: [largeFile, createMemoryFile('plan.txt', 'Go north')] });

  expect((await readSharedDocument()).attachments).toMatchObject([{ fileName: 'plan.txt' }]);
  const [{ errorMessage }] = await readPendingCaptures(services);
  expect(errorMessage).toContain('“film.zip” was not added');
});

test('a file that the sender did not provide is reported', async () => {
  const files = [{ name: 'scan.pdf', mimeType: '' }];
  services.captureInbox.addMessage({ source: 'share', receivedAt: 1, title: '', texts: [], files });
  await processAllItems(services);

  const [{ errorMessage }] = await readPendingCaptures(services);
  expect(errorMessage).toBe('“scan.pdf” did not arrive. Share it again.');
});

test('a share that is delivered again after a crash stays one draft', async () => {
  queueShare(services, { texts: ['Once'] });
  jest.spyOn(services.captureInbox, 'removeItem').mockRejectedValueOnce(new Error('Terminated'));
  await processAllItems(services);
  await processAllItems(services);

  expect(await services.database.read(listDrafts)).toHaveLength(1);
});
