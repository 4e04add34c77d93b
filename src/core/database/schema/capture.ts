/** A request from outside the app. A handled one keeps no content, and is never handled again. */
export type CaptureRow = {
  id: string;
  status: 'unconfirmed' | 'failed' | 'handled';
  receivedAt: number;
  /** The JSON of a `CaptureRequest`, or `null` if nothing is left to add. */
  request: string | null;
  errorMessage: string | null;
  /** The entry of the draft that a share created. */
  draftEntryId: string | null;
};

export type CaptureTables = { captures: CaptureRow };

export const CAPTURE_SCHEMA = [
  `create table captures (
    id text primary key,
    status text not null,
    receivedAt integer not null,
    request text,
    errorMessage text,
    draftEntryId text
  ) strict`,
  `create index capturesByStatus on captures (status)`,
  `create index capturesByDraft on captures (draftEntryId) where draftEntryId is not null`,
];
