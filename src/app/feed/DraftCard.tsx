import PencilLine from 'lucide-react-native/icons/pencil-line';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { BlurredContent } from '@/components/ui/cards/BlurredContent';
import { Card } from '@/components/ui/cards/Card';
import { TextCardContent } from '@/components/ui/cards/TextCardContent';
import { ENTRY_KINDS, getEntryName } from '@/constants/entryKinds';
import type { DraftSummary } from '@/core/drafts/drafts';
import { getEntryKind } from '@/core/entries/entry';
import { toExcerpt } from '@/core/feed/feedItems';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

export function DraftCard({ draft: { entry, isNewEntry, updatedAt } }: { draft: DraftSummary }) {
  const { formatInstant } = useLocale();
  const { editEntry } = useEntryNavigation();
  const kindLabel = isNewEntry ? ENTRY_KINDS[getEntryKind(entry)].label : 'Unsaved changes';
  return (
    <Card
      icon={PencilLine}
      caption={joinLabels('Draft', kindLabel, formatInstant(updatedAt))}
      name={getEntryName(entry)}
      isDashed
      onPress={() => editEntry(entry.id)}
    >
      {entry.access === 'open' ? <TextCardContent entry={toExcerpt(entry)} /> : <BlurredContent />}
    </Card>
  );
}
