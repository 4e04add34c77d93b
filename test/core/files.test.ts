import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { streamFile } from '@/core/files/file';
import { createFileNameAllocator, sanitizeFileName } from '@/core/files/fileNames';
import { isValidFileId } from '@/core/files/fileStore';
import { formatByteCount } from '@/core/files/formatByteCount';
import { createFormatter } from '@/core/time/formatter';

import { TEST_DAY } from '../fakes/fakeClock';
import { collectBytes, createMemoryFile } from '../fakes/fakeFiles';
import { PROPERTY_OPTIONS } from '../support/properties';

test('streamFile gives every byte of a file of several chunks', async () => {
  const bytes = randomBytes(5_000_001);
  expect(bytes.equals(await collectBytes(streamFile(createMemoryFile('a', bytes))))).toBe(true);
});

test.each([
  ['Größe 日本 2027.tar.gz', 'Größe 日本 2027.tar.gz'],
  ['../journal.db', '_journal.db'],
  ['What now?: a/b.txt', 'What now__ a_b.txt'],
  ['..', 'File'],
  ['', 'File'],
])('sanitizeFileName turns "%s" into "%s"', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test('a long file name fits a file system and keeps its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 200, maxLength: 400 }), (stem) => {
      const name = sanitizeFileName(`${stem}.docx`);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(/\.docx$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('repeated file names are numbered, whatever their letter case', () => {
  const names = ['a.jpg', 'A.JPG', 'a.jpg'].map(createFileNameAllocator());
  expect(names).toEqual(['a.jpg', 'A (2).JPG', 'a (3).jpg']);
});

test.each(['', '..', '../a', 'a/b', 'a%2fb', '.jpg'])('"%s" is not a valid file id', (fileId) => {
  expect(isValidFileId(fileId)).toBe(false);
});

test.each([
  [0, '0 B'],
  [48_200, '48 KB'],
  [999_600, '1 MB'],
  [3_240_000_000, '3,2 GB'],
])('%i bytes are shown as %s in German', (byteCount, expectedLabel) => {
  const formatter = createFormatter({ languageTag: 'de', uses24HourClock: true, today: TEST_DAY });
  expect(formatByteCount(byteCount, formatter)).toBe(expectedLabel);
});
