import type { CaptureRow } from '@/core/database/schema/capture';
import type { Reader, Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';

import type { CaptureRequest } from './captureRequest';

type CaptureIdentity = Pick<CaptureRow, 'id' | 'receivedAt'>;

/** A request that waits for the user: to be confirmed or, with `errorMessage`, to be placed. */
export type PendingCapture = CaptureIdentity & {
  request: CaptureRequest | null;
  errorMessage: string | null;
};

export async function hasCapture({ db }: Reader, captureId: string): Promise<boolean> {
  const query = db.selectFrom('captures').select('id').where('id', '=', captureId);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function insertCapture(
  { db }: Writer,
  row: CaptureIdentity & Pick<CaptureRow, 'status'> & Partial<CaptureRow>,
): Promise<void> {
  await db.insertInto('captures').values(row).execute();
}

/** Oldest first. */
export async function listPendingCaptures({ db }: Reader): Promise<PendingCapture[]> {
  const rows = await db
    .selectFrom('captures')
    .select(['id', 'receivedAt', 'request', 'errorMessage'])
    .where('status', 'in', ['unconfirmed', 'failed'])
    .orderBy('receivedAt')
    .execute();
  return rows.map(({ request, ...row }) => ({
    ...row,
    request: request === null ? null : (JSON.parse(request) as CaptureRequest),
  }));
}

/** Marks a pending capture as handled, and erases its content. */
export async function closeCapture({ db }: Writer, captureId: string): Promise<void> {
  const closedRows = await db
    .updateTable('captures')
    .set({ status: 'handled', request: null, errorMessage: null })
    .where('id', '=', captureId)
    .where('status', '!=', 'handled')
    .returning('id')
    .execute();
  if (closedRows.length === 0) throw new UserError('This request was already answered.');
}

/** Records why a pending capture cannot be applied. */
export async function failCapture(
  { db }: Writer,
  captureId: string,
  errorMessage: string,
): Promise<void> {
  await db
    .updateTable('captures')
    .set({ status: 'failed', errorMessage })
    .where('id', '=', captureId)
    .where('status', '!=', 'handled')
    .execute();
}

export async function isSharedDraft({ db }: Reader, entryId: string): Promise<boolean> {
  const query = db.selectFrom('captures').select('id').where('draftEntryId', '=', entryId);
  return (await query.executeTakeFirst()) !== undefined;
}
