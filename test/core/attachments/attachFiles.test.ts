import fc from 'fast-check';

import {
  attachFiles,
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_BYTE_COUNT,
} from '@/core/attachments/attachFiles';
import { listAttachments } from '@/core/attachments/attachments';
import { getAttachmentKind, resolveMimeType } from '@/core/attachments/mediaTypes';
import { getThumbnailSize, loadThumbnail } from '@/core/attachments/thumbnails';
import { readText, streamText } from '@/core/files/file';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { UNDECODABLE_CONTENT } from '../../fakes/fakeMedia';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { PROPERTY_OPTIONS } from '../../support/properties';

const PHOTO = createMemoryFile('gate.jpg', 'photo', 'image/jpeg');

let services;
let storedFiles;

beforeEach(async () => {
  services = await createTestServices();
  storedFiles = [];
});

function runAttachFiles(files, attachmentCount = 0) {
  return attachFiles(services, files, {
    attachmentCount,
    onStored: (file) => storedFiles.push(file),
  });
}

function createUnreadableFile(name) {
  return { ...createMemoryFile(name, 'text'), readRange: () => Promise.reject(new Error('EIO')) };
}

describe('attachFiles', () => {
  test('copies the bytes into the file store', async () => {
    await runAttachFiles([PHOTO]);
    expect(await readText(await services.fileStore.getFile(storedFiles[0].fileId))).toBe('photo');
  });

  test('names a file that fails, and stores the others', async () => {
    await expect(runAttachFiles([createUnreadableFile('a.txt'), PHOTO])).rejects.toThrow(
      '“a.txt” was not added.',
    );
    expect(storedFiles).toMatchObject([{ fileName: 'gate.jpg' }]);
  });

  test('disposes the temporary copy of stored and failed files alike', async () => {
    const dispose = jest.fn();
    const files = [PHOTO, createUnreadableFile('a.txt')].map((file) => ({ ...file, dispose }));
    await expect(runAttachFiles(files)).rejects.toThrow();
    expect(dispose).toHaveBeenCalledTimes(2);
  });

  test('leaves no file when the disk fills up at the thumbnail', async () => {
    jest.spyOn(services.thumbnailStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(runAttachFiles([PHOTO])).rejects.toThrow('out of storage');
    expect(await services.fileStore.listFileIds()).toEqual([]);
  });

  test('refuses a file that became shorter after it was picked', async () => {
    await expect(runAttachFiles([{ ...PHOTO, byteCount: 100 }])).rejects.toThrow('not added');
  });

  test('refuses a file over the size limit', async () => {
    const file = { ...PHOTO, byteCount: MAX_FILE_BYTE_COUNT + 1 };
    await expect(runAttachFiles([file])).rejects.toThrow('A file can be up to 4 GB.');
  });

  test('stores files up to the count limit', async () => {
    await expect(runAttachFiles([PHOTO, PHOTO, PHOTO], MAX_ATTACHMENT_COUNT - 1)).rejects.toThrow(
      '“gate.jpg” and 1 other file were not added. An entry can have up to 200 attachments.',
    );
    expect(storedFiles).toHaveLength(1);
  });

  test('keeps a photo that this device cannot decode', async () => {
    await runAttachFiles([createMemoryFile('IMG_1.HEIC', UNDECODABLE_CONTENT)]);
    expect(storedFiles).toMatchObject([{ mimeType: 'image/heic', aspectRatio: null }]);
  });
});

test.each([
  ['IMG_1.JPEG', '', 'photo'],
  ['scan', 'IMAGE/PNG', 'photo'],
  ['gate.jpg', 'image/jpg', 'photo'],
  ['clip.MOV', 'application/octet-stream', 'video'],
  ['logo.svg', 'image/svg+xml', 'file'],
  ['page.html', 'text/html', 'file'],
])('%s of type "%s" is a %s', (name, mimeType, expectedKind) => {
  expect(getAttachmentKind({ mimeType: resolveMimeType({ name, mimeType }) })).toBe(expectedKind);
});

describe('listAttachments', () => {
  async function listFileNames({ entry }) {
    const rows = await services.database.read((reader) => listAttachments(reader, entry.id));
    return rows.map((row) => row.fileName);
  }

  test('keeps the order in which files were attached', async () => {
    const names = Array.from({ length: 70 }, (_, index) => `${70 - index}.txt`);
    const files = names.map((name) => createMemoryFile(name, ''));
    expect(await listFileNames(await addEntryWithFiles(services, files))).toEqual(names);
  });

  test.each(['isBlurred', 'isHidden'])('returns nothing for an entry with %s', async (flag) => {
    const document = await addEntryWithFiles(services, [PHOTO], { [flag]: 1 });
    expect(await listFileNames(document)).toEqual([]);
  });
});

describe('loadThumbnail', () => {
  const source = { fileId: 'synced.jpg', mimeType: 'image/jpeg' };

  test('reports an original that has not arrived', async () => {
    expect(await loadThumbnail(services, source)).toBe('missing');
  });

  test('reports an original that cannot be decoded', async () => {
    await services.fileStore.writeFile(source.fileId, streamText(UNDECODABLE_CONTENT));
    expect(await loadThumbnail(services, source)).toBe('undecodable');
  });

  test('decodes once for concurrent requests', async () => {
    await services.fileStore.copyFile(source.fileId, PHOTO);
    const createPreview = jest.spyOn(services.mediaProcessor, 'createPreview');
    await Promise.all([loadThumbnail(services, source), loadThumbnail(services, source)]);
    expect(createPreview).toHaveBeenCalledTimes(1);
  });

  test('skips a request that was aborted', async () => {
    await services.fileStore.copyFile(source.fileId, PHOTO);
    await expect(loadThumbnail(services, source, AbortSignal.abort())).rejects.toThrow('aborted');
    expect(await services.thumbnailStore.listFileIds()).toEqual([]);
  });
});

test('a thumbnail is never empty, and never larger than its original', () => {
  const length = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), (size) => {
      const { width, height } = getThumbnailSize(size);
      expect(width * height).toBeGreaterThan(0);
      expect(width * height).toBeLessThanOrEqual(Math.min(size.width * size.height, 500_000));
    }),
    PROPERTY_OPTIONS,
  );
});
