/** Pairs a guided journal entry with a checklist of its next steps. Either id may dangle. */
export type GuidedLinkRow = { id: string; journalEntryId: string; checklistEntryId: string };

export type GuidedTables = { guidedLinks: GuidedLinkRow };

export const GUIDED_SCHEMA = [
  `create table guidedLinks (
    id text primary key,
    journalEntryId text not null,
    checklistEntryId text not null
  ) strict`,
];
