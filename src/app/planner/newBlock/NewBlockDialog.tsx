import type { TimeRange } from '@/core/time/clock';

import { BlockFormDialog } from './BlockFormDialog';
import { useBlockForm } from './useBlockForm';

const TITLE_FIELD = { label: 'Title', placeholder: 'Title' };

/** Asks for the title of a block whose `range` was chosen in the grid. */
export function NewBlockDialog({ range, onClose }: { range: TimeRange; onClose: () => void }) {
  const form = useBlockForm({
    field: TITLE_FIELD,
    parseText: (text) => ({ block: { title: text.trim(), range } }),
    defaultRange: range,
    onDone: onClose,
  });
  return <BlockFormDialog form={form} />;
}
