import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';

import { ENTRY_KINDS } from '@/constants/entryKinds';
import { getEntryKind } from '@/core/entries/entry';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';
import type { MissingReference } from '@/core/templates/resolveTemplate';
import type { Template } from '@/core/templates/templates';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { formatDuration } from '@/core/time/formatter';

const MISSING_REFERENCE_MESSAGES: Record<MissingReference, string> = {
  table: 'Its table was deleted.',
  someValues: 'Some of its values no longer fit the table, and are left blank.',
  allPersons: 'The person it was for was deleted.',
  somePersons: 'One of its persons was deleted, and is left out.',
};

/** `template` is `null` if it was deleted, here and in the functions below. */
export function getTemplateName(template: Template | null): string {
  if (!template) return 'Deleted template';
  return template.status === 'blurred' ? 'Blurred template' : template.name;
}

export function getTemplateIcon(template: Template | null): LucideIcon {
  if (template?.status === 'open') return ENTRY_KINDS[getEntryKind(template.document.entry)].icon;
  return template?.status === 'blurred' ? EyeOff : FileX;
}

export function describeProblem(template: Template | null): string | null {
  if (!template) return 'Its template was deleted.';
  if (template.status === 'blurred') return null;
  if (template.status === 'unreadable') {
    return 'The template is damaged, or needs a newer version of Daystrand.';
  }
  return template.missingReference && MISSING_REFERENCE_MESSAGES[template.missingReference];
}

/** "Checklist | 5 items | 1 file" */
export function summarizeTemplate(template: Template): string {
  if (template.status !== 'open') return template.status === 'blurred' ? 'Blurred' : 'Unreadable';
  const { entry, checklistItems, attachments } = template.document;
  return joinLabels(
    ENTRY_KINDS[getEntryKind(entry)].label,
    entry.mealSlot && MEAL_SLOT_LABELS[entry.mealSlot],
    entry.startAt !== null && formatDuration(entry.durationMs),
    checklistItems.length > 0 && formatCount(checklistItems.length, 'item'),
    attachments.length > 0 && formatCount(attachments.length, 'file'),
    entry.isHidden === 1 && 'Hidden',
  );
}
