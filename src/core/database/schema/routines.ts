import type { LocalTime } from '@/core/time/days';

import type { AttachmentRow } from './attachments';
import type { Flag } from './columns';

export type TemplateRow = {
  id: string;
  isBlurred: Flag;
  isHidden: Flag;
  name: string;
  /** The JSON of an `EntryDocument`. Its dates count from `entry.day`. */
  document: string;
};

export type Frequency = 'daily' | 'weekly' | 'monthly';

export type RoutineRow = {
  id: string;
  templateId: string;
  frequency: Frequency;
  time: LocalTime;
  /** One digit for each `Weekday` of a weekly routine, such as `135`. */
  weekdays: string;
  /** 1 to 31. In a shorter month, a monthly routine runs on the last day. */
  monthDay: number;
  /** Whether table rows get the template's values, instead of waiting to be filled in. */
  hasFixedValues: Flag;
  isPaused: Flag;
  /** When the routine was last created, rescheduled or resumed. No earlier run is due. */
  activeSince: number;
};

export type RoutineTables = { templates: TemplateRow; routines: RoutineRow };

/** A read-only view of the attachments inside `templates.document`. */
export type TemplateFileViews = {
  templateFiles: Pick<AttachmentRow, 'fileId' | 'fileName' | 'mimeType' | 'byteCount'> & {
    templateId: string;
  };
};

const QUEUE_TEMPLATE_FILES = `insert or replace into fileRemovals
  select fileId, 0 from templateFiles where templateId = old.id;`;

export const ROUTINES_SCHEMA = [
  `create table templates (
    id text primary key,
    isBlurred integer not null,
    isHidden integer not null,
    name text not null,
    document text not null
  ) strict`,
  `create table routines (
    id text primary key,
    templateId text not null,
    frequency text not null,
    time text not null,
    weekdays text not null,
    monthDay integer not null,
    hasFixedValues integer not null,
    isPaused integer not null,
    activeSince integer not null
  ) strict`,
  // The `iif` calls keep a malformed document from failing every query of the view.
  `create view templateFiles as
    select
      templateId,
      file ->> 'fileId' as fileId,
      file ->> 'fileName' as fileName,
      file ->> 'mimeType' as mimeType,
      file ->> 'byteCount' as byteCount
    from (
      select templates.id as templateId, iif(item.type = 'object', item.value, '{}') as file
      from templates, json_each(iif(json_valid(document), document, '{}'), '$.attachments') as item)
    where fileId is not null`,
  `create trigger queueDeletedTemplateFiles before delete on templates
    begin ${QUEUE_TEMPLATE_FILES} end`,
  `create trigger queueEditedTemplateFiles before update of document on templates
    begin ${QUEUE_TEMPLATE_FILES} end`,
];
