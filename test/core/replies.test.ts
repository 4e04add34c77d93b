import { deleteEntries } from '@/core/entries/deleteEntries';
import {
  addReply,
  countRepliesByEntry,
  deleteReply,
  editReply,
  listReplies,
  MAX_REPLY_LENGTH,
} from '@/core/replies/replies';
import { listReplyDrafts, storeReplyDraft } from '@/core/replies/replyDrafts';
import { buildThread } from '@/core/replies/thread';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';

let services;
let entryId;
beforeEach(async () => {
  services = await createTestServices();
  entryId = (await addEntry(services, { title: 'Ridge' })).id;
});

const read = (run, input) => services.database.read((reader) => run(reader, input));
const write = (run, input) => services.database.write((writer) => run(writer, input));
const writeReply = (body, parentReplyId = null) =>
  write(addReply, { entryId, parentReplyId, body });
const formatThread = (thread) => thread.map(({ depth, body }) => '>'.repeat(depth) + body);
const readThread = async () => formatThread(await read(listReplies, entryId));

test('each reply follows the one that it answers', async () => {
  const firstId = await writeReply('first');
  await writeReply('second');
  await writeReply('nested', await writeReply('answer', firstId));

  expect(await readThread()).toEqual(['first', '>answer', '>>nested', 'second']);
});

test('replies with a missing parent or in a cycle are still listed', () => {
  const replies = [
    { id: 'a', parentReplyId: 'b', createdAt: 1, body: 'a' },
    { id: 'b', parentReplyId: 'a', createdAt: 2, body: 'b' },
    { id: 'c', parentReplyId: 'deleted', createdAt: 3, body: 'c' },
  ];

  expect(formatThread(buildThread(replies))).toEqual(['c', 'a', '>b']);
});

test('editing a reply records when', async () => {
  const id = await writeReply('frist');
  services.clock.advanceTime(1_000);
  await write(editReply, { id, body: 'first' });

  expect(await read(listReplies, entryId)).toMatchObject([
    { body: 'first', editedAt: services.clock.now() },
  ]);
});

test('deleting a reply deletes the replies under it, and no other', async () => {
  const id = await writeReply('first');
  await writeReply('nested', await writeReply('answer', id));
  await writeReply('second');
  await write(deleteReply, { id, entryId });

  expect(await readThread()).toEqual(['second']);
});

test('a blank reply is refused', async () => {
  await expect(writeReply(' \n')).rejects.toThrow('Write something');
});

test('a reply over the limit is refused', async () => {
  await expect(writeReply('x'.repeat(MAX_REPLY_LENGTH + 1))).rejects.toThrow('20,000 characters');
});

test('choosing a reply to answer keeps the typed text', async () => {
  await write(storeReplyDraft, { id: entryId, entryId, body: 'Half a' });
  await write(storeReplyDraft, { id: entryId, entryId, parentReplyId: 'reply' });

  expect(await read(listReplyDrafts, entryId)).toMatchObject([
    { body: 'Half a', parentReplyId: 'reply' },
  ]);
});

test('sending a reply deletes its draft', async () => {
  await write(storeReplyDraft, { id: entryId, entryId, body: 'Done' });
  await writeReply('Done');

  expect(await read(listReplyDrafts, entryId)).toEqual([]);
});

test('deleting the entry erases its replies and their drafts', async () => {
  await writeReply('zanzibar');
  await write(storeReplyDraft, { id: entryId, entryId, body: 'zanzibar' });
  await write(deleteEntries, [entryId]);

  expect(services.connection.serialize().includes('zanzibar')).toBe(false);
});

test.each([{ isHidden: 1 }, { isBlurred: 1 }])(
  'an entry with %j shows no reply',
  async (values) => {
    await writeReply('secret');
    await write(storeReplyDraft, { id: entryId, entryId, body: 'secret' });
    await services.database.write((writer) => writer.updateRows('entries', [entryId], values));

    expect(await readThread()).toEqual([]);
    expect(await read(listReplyDrafts, entryId)).toEqual([]);
    expect(await read(countRepliesByEntry, [entryId])).toEqual(new Map());
  },
);

test('an edit keeps both texts if the reply changed since the edit began', async () => {
  const id = await writeReply('Windy');
  await write(storeReplyDraft, { id, entryId, body: 'Windy', baseBody: 'Windy' });
  await services.database.write((writer) => writer.updateRows('replies', [id], { body: 'Calm' }));
  await write(editReply, { id, body: 'Stormy' });

  expect(await readThread()).toEqual([expect.stringMatching(/^Stormy\n[^]*\nCalm$/)]);
});
