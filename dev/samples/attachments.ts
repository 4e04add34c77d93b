import { createAttachmentFile } from '@/core/attachments/attachFiles';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import type { Services } from '@/core/services/services';
import { generateKeyBetween } from 'fractional-indexing';

import { drawLandscape, LANDSCAPES } from './landscapes';
import { RIDGE_ENTRY_ID } from './writing';

const PHOTO_SIZE = { width: 1000, height: 750 };

const RIDGE_PHOTOS = [
  { name: 'First light.png', landscape: LANDSCAPES.sunrise },
  { name: 'Frost on the tops.png', landscape: LANDSCAPES.frost },
  { name: 'The way down.png', landscape: LANDSCAPES.valley },
];

/** Adds photos to an entry of `seedWriting`. The app creates their thumbnails on demand. */
export async function seedAttachments({
  database,
  fileStore,
  generateId,
}: Services): Promise<void> {
  const rows: AttachmentRow[] = [];
  for (const { name, landscape } of RIDGE_PHOTOS) {
    const bytes = drawLandscape(landscape, PHOTO_SIZE);
    const source = { name, mimeType: 'image/png', byteCount: bytes.length };
    const file = createAttachmentFile(generateId(), source);
    await fileStore.writeFile(file.fileId, (writeChunk) => writeChunk(bytes));
    rows.push({
      ...file,
      id: generateId(),
      entryId: RIDGE_ENTRY_ID,
      aspectRatio: PHOTO_SIZE.width / PHOTO_SIZE.height,
      sortKey: generateKeyBetween(rows.at(-1)?.sortKey, null),
    });
  }
  await database.write((writer) => writer.insertRows('attachments', rows));
}
