import {
  Reader,
  TextReader,
  TextWriter,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import fc from 'fast-check';

import { listZipEntries } from '@/core/zip/readZip';
import { streamZip } from '@/core/zip/writeZip';

import { collectBytes, createMemoryFile } from '../../fakes/fakeFiles';
import { PROPERTY_OPTIONS } from '../../support/properties';
import { createZipBytes, createZipFile } from '../../support/transfer';

const MODIFIED_AT = new Date(2024, 1, 29, 23, 59, 58).getTime();
const NESTED_ZIP = createZipBytes({ 'word/document.xml': '<w:document/>' });

async function writeZip(addEntries) {
  return createMemoryFile('test.zip', await collectBytes(streamZip(addEntries)));
}

async function writeWithZipJs(options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  await writer.add('a.md', new TextReader('First'));
  return createMemoryFile('other.zip', await writer.close());
}

async function readEntryText({ content }) {
  return new TextDecoder().decode(await collectBytes(content));
}

/** Keeps only the chunks that are not all zeros, so that it can hold gigabytes. */
async function collectSparseFile(content, zeros) {
  const chunks = [];
  let byteCount = 0;
  await content(async (bytes) => {
    if (bytes !== zeros) chunks.push({ offset: byteCount, bytes });
    byteCount += bytes.length;
  });
  async function readRange(start, end) {
    const range = new Uint8Array(end - start);
    for (const { offset, bytes } of chunks.filter((chunk) => chunk.offset < end)) {
      range.set(
        bytes.subarray(Math.max(0, start - offset), end - offset),
        Math.max(0, offset - start),
      );
    }
    return range;
  }
  return { name: 'large.zip', byteCount, readRange };
}

test('another implementation reads what is written, with valid checksums', async () => {
  const content = streamZip(async (zip) => {
    await zip.addText('2024/日記.md', 'Café '.repeat(2_000), MODIFIED_AT);
    await zip.addFile('short.txt', createMemoryFile('short.txt', 'Stored'), MODIFIED_AT);
  });
  const reader = new ZipReader(new Uint8ArrayReader(await collectBytes(content)), {
    useWebWorkers: false,
    checkSignature: true,
  });

  const texts = {};
  for (const entry of await reader.getEntries())
    texts[entry.filename] = await entry.getData(new TextWriter());
  expect(texts).toEqual({ '2024/日記.md': 'Café '.repeat(2_000), 'short.txt': 'Stored' });
});

test('a stored zip file comes back whole, with its time', async () => {
  const file = await writeZip((zip) =>
    zip.addFile('a.docx', createMemoryFile('a.docx', NESTED_ZIP), MODIFIED_AT),
  );

  const entries = await listZipEntries(file);

  expect(entries).toMatchObject([{ path: 'a.docx', modifiedAt: MODIFIED_AT }]);
  expect(await collectBytes(entries[0].content)).toEqual(NESTED_ZIP);
});

test('a compressed entry is read across several steps', async () => {
  const text = Array.from({ length: 100_000 }, (_, index) => (index * 7919) % 100_003).join();
  const [entry] = await listZipEntries(createZipFile({ 'long.txt': text }));

  expect(await readEntryText(entry)).toBe(text);
});

test('an archive holds more than 65,535 files', async () => {
  const file = await writeZip(async (zip) => {
    for (let index = 0; index < 66_000; index++)
      await zip.addText(`${index}`, `${index}`, MODIFIED_AT);
  });

  expect(await readEntryText((await listZipEntries(file))[65_999])).toBe('65999');
});

test('an entry beyond 4 GB is found by both implementations', async () => {
  const zeros = new Uint8Array(2 * 1024 * 1024);
  const video = { byteCount: 1_100 * zeros.length, readRange: async () => zeros };
  const content = streamZip(async (zip) => {
    const checksumSpy = jest.spyOn(jest.requireActual('crc-32'), 'buf').mockReturnValue(0);
    await zip.addFile('1.mp4', video, MODIFIED_AT);
    await zip.addFile('2.mp4', video, MODIFIED_AT);
    checksumSpy.mockRestore();
    await zip.addText('last.md', 'Last', MODIFIED_AT);
  });
  const file = await collectSparseFile(content, zeros);
  const sparseReader = Object.assign(new Reader(), {
    size: file.byteCount,
    readUint8Array: (start, length) =>
      file.readRange(start, Math.min(start + length, file.byteCount)),
  });

  const otherEntries = await new ZipReader(sparseReader, { useWebWorkers: false }).getEntries();
  expect(await otherEntries[2].getData(new TextWriter())).toBe('Last');
  expect(await readEntryText((await listZipEntries(file))[2])).toBe('Last');
});

test('Zip64 sizes from another implementation are read', async () => {
  const [entry] = await listZipEntries(await writeWithZipJs({ zip64: true }));

  expect(await readEntryText(entry)).toBe('First');
});

test('an archive with a password is refused by name', async () => {
  const file = await writeWithZipJs({ password: 'secret', zipCrypto: true });

  await expect(listZipEntries(file)).rejects.toThrow('“other.zip” has a password');
});

test('an archive that is cut off anywhere is refused, even after a stored zip file', async () => {
  const bytes = await collectBytes(
    streamZip((zip) => zip.addFile('a.docx', createMemoryFile('a.docx', NESTED_ZIP), MODIFIED_AT)),
  );

  const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
    const file = createMemoryFile('cut.zip', bytes.subarray(0, length));
    await expect(listZipEntries(file)).rejects.toThrow('“cut.zip” is cut off');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
