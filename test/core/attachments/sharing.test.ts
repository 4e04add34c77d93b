import fc from 'fast-check';

import { shareAttachments } from '@/core/attachments/shareAttachments';
import { eraseVideoMetadata } from '@/core/attachments/videoMetadata';
import { appendItems } from '@/core/checklists/checklistItems';
import { getDocument } from '@/core/entries/entryDocument';
import { readBytes, readText } from '@/core/files/file';
import { formatEntryText } from '@/core/sharing/entryText';
import { createFormatter } from '@/core/time/formatter';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { REENCODED_CONTENT, UNDECODABLE_CONTENT } from '../../fakes/fakeMedia';
import { createTestServices } from '../../fakes/testServices';
import { createDocumentWithFiles } from '../../support/attachments';
import { addEntry } from '../../support/entries';
import { PROPERTY_OPTIONS } from '../../support/properties';

const LOCATION = '+54.4542-003.2115/';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function createBox(type, ...contents) {
  const box = Buffer.concat([Buffer.alloc(4), type, ...contents].map((part) => Buffer.from(part)));
  box.writeUInt32BE(box.length);
  return box;
}

function createExtendedBox(type, content) {
  const box = createBox(type, Buffer.alloc(8), content);
  box.writeUInt32BE(1);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

function createVideo(createMetadataBox) {
  const track = createBox('trak', createBox('tkhd', 'rotation'), createMetadataBox('meta'));
  const movie = createBox('moov', track, createMetadataBox('udta'), createMetadataBox('meta'));
  return Buffer.concat([createBox('ftyp', 'isom'), createExtendedBox('mdat', 'frames'), movie]);
}

const LOCATED_VIDEO = createVideo((type) => createBox(type, LOCATION));
const ERASED_VIDEO = createVideo(() => createBox('free', Buffer.alloc(LOCATION.length)));

describe('shareAttachments', () => {
  async function shareFile(name, content) {
    const { attachments } = await createDocumentWithFiles(services, [
      createMemoryFile(name, content),
    ]);
    await shareAttachments(services, { title: 'Walk', text: '', attachments });
    return services.shareSheet.sharedContents[0].files[0];
  }

  test('sends a re-encoded copy of a photo', async () => {
    expect(await readText(await shareFile('gate.jpg', LOCATION))).toBe(REENCODED_CONTENT);
  });

  test.each([
    ['gate.JPEG', 'gate.JPEG'],
    ['plan.png', 'plan.png'],
    ['IMG_1.HEIC', 'IMG_1.jpg'],
    ['mislabelled.gif', 'mislabelled.jpg'],
  ])('sends %s as %s', async (name, expectedName) => {
    expect((await shareFile(name, 'photo')).name).toBe(expectedName);
  });

  test.each([
    ['wave.gif', 'GIF89a frames'],
    ['ticket.pdf', '%PDF'],
  ])('sends %s unchanged', async (name, content) => {
    expect(await readText(await shareFile(name, content))).toBe(content);
  });

  test('sends a video without its location', async () => {
    const file = await shareFile('clip.mov', LOCATED_VIDEO);
    expect(Buffer.from(await readBytes(file))).toEqual(ERASED_VIDEO);
  });

  test('sends nothing if a photo cannot be re-encoded', async () => {
    await expect(shareFile('IMG_1.HEIC', UNDECODABLE_CONTENT)).rejects.toThrow('“IMG_1.HEIC”');
    expect(services.shareSheet.sharedContents).toEqual([]);
  });

  test('names a file that has not arrived', async () => {
    jest.spyOn(services.fileStore, 'getFile').mockResolvedValue(null);
    await expect(shareFile('a.pdf', '')).rejects.toThrow('“a.pdf” is not on this device yet.');
  });
});

describe('eraseVideoMetadata', () => {
  test('gives the same bytes for any range', async () => {
    const file = await eraseVideoMetadata(createMemoryFile('clip.mp4', LOCATED_VIDEO));
    const offset = fc.nat(LOCATED_VIDEO.length);
    await fc.assert(
      fc.asyncProperty(offset, offset, async (start, length) => {
        const bytes = Buffer.from(await file.readRange(start, start + length));
        expect(bytes).toEqual(ERASED_VIDEO.subarray(start, start + length));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('erases the location of a video that is cut off', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(LOCATED_VIDEO.length), async (length) => {
        const original = createMemoryFile('clip.mp4', LOCATED_VIDEO.subarray(0, length));
        expect(await readText(await eraseVideoMetadata(original))).not.toContain('+54');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatEntryText', () => {
  const formatter = createFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    today: TEST_DAY,
  });
  const dateLine = `${formatter.formatDay(TEST_DAY, 'full')}, 07:20`;

  async function getEntryText(entryId) {
    const document = await services.database.read((reader) => getDocument(reader, entryId));
    return formatEntryText(document, formatter);
  }

  test('gives the title, the date and the body without Markdown syntax', async () => {
    const entry = await addEntry(services, { time: '07:20', title: 'Walk', body: 'Very *cold*.' });
    expect(await getEntryText(entry.id)).toBe(`Walk\n${dateLine}\n\nVery cold.`);
  });

  test('gives the items of a checklist with their nesting and state', async () => {
    const text = '- [ ] Pack\n  - [x] Socks\n- [ ] Go';
    const { id: entryId } = await addEntry(services, { time: '07:20', contentKind: 'checklist' });
    await services.database.write((writer) => appendItems(writer, { entryId, text }));
    expect(await getEntryText(entryId)).toBe(`${dateLine}\n\n${text}`);
  });
});
