import Copy from 'lucide-react-native/icons/copy';

import { useServices } from '@/app/data/services';
import { useCopyText } from '@/app/data/useCopyText';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { formatCaptureLink } from '@/core/capture/captureLink';
import { FIELD_PARAMETER_PREFIX, type CaptureRequest } from '@/core/capture/captureRequest';
import { filterByName, type ChecklistTarget } from '@/core/capture/captureTargets';
import type { EntryKind } from '@/core/entries/entry';
import type { Table } from '@/core/tables/tables';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { useLinkTargets } from './queries';

type LinkProps = { linkKey: string };

const MAX_LISTED_CHECKLIST_COUNT = 20;

export function EntryLinks({ linkKey }: LinkProps) {
  return (
    <Section
      title="Add an entry"
      description="Copy a link into your automation app, and put the text at its end."
    >
      {(['note', 'journal'] as const).map((kind) => (
        <LinkRow
          key={kind}
          kind={kind}
          name={ENTRY_KINDS[kind].label}
          linkKey={linkKey}
          request={{ action: 'entry', parameters: { kind, text: '' } }}
        />
      ))}
    </Section>
  );
}

export function TargetLinks({ linkKey, searchText }: LinkProps & { searchText: string }) {
  // Only a search reads every checklist. One more than is listed shows that there are older ones.
  const checklistLimit = searchText === '' ? MAX_LISTED_CHECKLIST_COUNT + 1 : undefined;
  return (
    <QueryView query={useLinkTargets(checklistLimit)}>
      {({ tables, checklists }) => (
        <>
          <TableLinks linkKey={linkKey} tables={filterByName(tables, searchText)} />
          <ChecklistLinks linkKey={linkKey} checklists={filterByName(checklists, searchText)} />
        </>
      )}
    </QueryView>
  );
}

function TableLinks({ linkKey, tables }: LinkProps & { tables: Table[] }) {
  const description =
    tables.length > 0
      ? 'Put each value after its field’s = sign.'
      : 'No table found. Each table that you make in Track gets a link here.';
  return (
    <Section title="Log a table row" description={description}>
      {tables.map((table) => (
        <LinkRow
          key={table.id}
          kind="row"
          name={table.name}
          description={joinLabels(...table.fields.map(({ label }) => label))}
          linkKey={linkKey}
          request={createBlankRowRequest(table)}
        />
      ))}
    </Section>
  );
}

function createBlankRowRequest({ id, fields }: Table): CaptureRequest {
  const blankFields = fields.map(({ key }) => [FIELD_PARAMETER_PREFIX + key, ''] as const);
  return { action: 'row', parameters: { table: id, ...Object.fromEntries(blankFields) } };
}

function ChecklistLinks({ linkKey, checklists }: LinkProps & { checklists: ChecklistTarget[] }) {
  const { formatInstant } = useLocale();
  const description =
    checklists.length > 0
      ? 'Put the items at the end of the link, one on each line.'
      : 'No checklist found. Each checklist that is not blurred or hidden gets a link here.';
  return (
    <Section title="Add to a checklist" description={description}>
      {checklists.slice(0, MAX_LISTED_CHECKLIST_COUNT).map(({ id, name, createdAt }) => (
        <LinkRow
          key={id}
          kind="checklist"
          name={name.trim() || ENTRY_KINDS.checklist.label}
          description={`Created ${formatInstant(createdAt)}`}
          linkKey={linkKey}
          request={{ action: 'items', parameters: { checklist: id, text: '' } }}
        />
      ))}
      {checklists.length > MAX_LISTED_CHECKLIST_COUNT && (
        <Caption>Search to find older checklists.</Caption>
      )}
    </Section>
  );
}

type LinkRowProps = LinkProps & {
  kind: EntryKind;
  name: string;
  description?: string;
  request: CaptureRequest;
};

function LinkRow({ kind, name, description, request, linkKey }: LinkRowProps) {
  const { device } = useServices();
  const copyText = useCopyText();
  return (
    <ListRow
      icon={ENTRY_KINDS[kind].icon}
      label={name}
      description={description}
      accessibilityHint="Copies the link"
      trailing={<Icon icon={Copy} size={18} />}
      onPress={() =>
        copyText(formatCaptureLink(device.linkPrefix, request, linkKey), 'Link copied')
      }
    />
  );
}
