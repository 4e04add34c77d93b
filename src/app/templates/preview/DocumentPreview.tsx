import Clock from 'lucide-react-native/icons/clock';

import { CardGallery } from '@/app/attachments/CardGallery';
import { FileRow } from '@/app/attachments/FileRow';
import { SharePanel } from '@/app/meals/detail/SharePanel';
import { usePersons } from '@/app/persons/queries';
import { RowValueList } from '@/app/tables/entry/RowDetail';
import { useTable } from '@/app/tables/queries';
import { Markdown } from '@/app/writing/Markdown';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { sortAttachments } from '@/core/attachments/attachments';
import { isMedia } from '@/core/attachments/mediaTypes';
import { getTimeRange } from '@/core/entries/entry';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { listMealShares } from '@/core/meals/mealSummaries';
import { toRowValues } from '@/core/tables/rowValues';
import { listDocumentLabels } from '@/core/tags/documentTags';
import { useLocale } from '@/stores/locale';
import { showToast } from '@/stores/toast';

import { ItemsPreview } from './ItemsPreview';

type PreviewProps = { document: EntryDocument };

function explainReadOnlyTask() {
  showToast({ message: 'A template keeps no ticks. Use it, and tick the new entry.' });
}

/** The read-only content of a document that is not a stored entry. */
export function DocumentPreview({ document, hasTitle }: PreviewProps & { hasTitle: boolean }) {
  const { formatTimeRange } = useLocale();
  const { title, body, contentKind } = document.entry;
  const range = getTimeRange(document.entry);
  const tagLabels = listDocumentLabels(document);
  return (
    <>
      {hasTitle && title !== '' && <Text variant="heading">{title}</Text>}
      {range && (
        <Panel>
          <Row gap="medium">
            <Icon icon={Clock} />
            <Text variant="heading" isFlexible>
              {formatTimeRange(range)}
            </Text>
          </Row>
        </Panel>
      )}
      {contentKind === 'checklist' && <ItemsPreview document={document} />}
      {contentKind === 'meal' && <MealPreview document={document} />}
      {contentKind === 'row' && <RowPreview document={document} />}
      {body.trim() !== '' && <Markdown source={body} onChangeTask={explainReadOnlyTask} />}
      {document.attachments.length > 0 && <FilesPreview document={document} />}
      {tagLabels.length > 0 && (
        <Row role="group" aria-label="Tags" isWrapping>
          {tagLabels.map((label) => (
            <Chip key={label} text={label} />
          ))}
        </Row>
      )}
    </>
  );
}

function MealPreview({ document }: PreviewProps) {
  const { data: persons = [] } = usePersons();
  return (
    <Column>
      {listMealShares(document, persons).map((share) => (
        <SharePanel key={share.person.id} share={share} />
      ))}
    </Column>
  );
}

function RowPreview({ document }: PreviewProps) {
  const { data: table } = useTable(document.entry.tableId ?? '');
  if (!table) return null;
  return (
    <Section title={table.name}>
      <RowValueList summary={{ table, values: toRowValues(document.cells) }} />
    </Section>
  );
}

function FilesPreview({ document }: PreviewProps) {
  const attachments = sortAttachments(document.attachments);
  return (
    <Column role="group" aria-label="Attachments">
      <CardGallery attachments={attachments.filter(isMedia)} />
      {attachments
        .filter((attachment) => !isMedia(attachment))
        .map((attachment) => (
          <FileRow key={attachment.id} attachment={attachment} />
        ))}
    </Column>
  );
}
