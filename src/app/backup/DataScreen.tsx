import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import { StyleSheet } from 'react-native';

import { StrandDrawing } from '@/components/art/StrandDrawing';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';
import type { BackupStateRow } from '@/core/database/schema/backup';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { formatLastBackup, useBackupState, useDraftCount } from './queries';
import { BACKUP_FLOW, EXPORT_FLOW } from './saveFlows';
import { TransferDialog } from './TransferDialog';
import { useDataActions } from './useDataActions';

export function DataScreen() {
  const stateQuery = useBackupState();
  const { saveJournal, pickBackup, pickImportFiles, transferDialog, ownerCheckDialog } =
    useDataActions();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Your data" subtitle="Backup, export and import" />}
      actions={
        <>
          <BackButton />
          <Button
            label="Back up now"
            icon={Archive}
            variant="primary"
            isFlexible
            onPress={() => saveJournal(BACKUP_FLOW)}
          />
        </>
      }
    >
      <Column gap="medium" style={styles.status}>
        <QueryView query={stateQuery}>{(state) => <BackupStatus state={state} />}</QueryView>
      </Column>
      <Column>
        <ListRow
          icon={ArchiveRestore}
          label="Restore a backup"
          description="Merges it in. Newer writing stays."
          onPress={pickBackup}
        />
        <ListRow
          icon={FileOutput}
          label="Export"
          description="A zip of Markdown, with attachments"
          onPress={() => saveJournal(EXPORT_FLOW)}
        />
        <ListRow
          icon={FileInput}
          label="Import"
          description="Markdown, Obsidian, Joplin, Day One or Google Keep"
          onPress={pickImportFiles}
        />
      </Column>
      {transferDialog && <TransferDialog {...transferDialog} />}
      {ownerCheckDialog}
    </ScrollScreen>
  );
}

function BackupStatus({ state }: { state: BackupStateRow }) {
  const locale = useLocale();
  const { data: draftCount = 0 } = useDraftCount();
  return (
    <>
      <StrandDrawing icon={Archive} />
      <Text variant="heading" role="heading" aria-level={2} isCentered>
        {formatLastBackup(state, locale)}
      </Text>
      <Caption isCentered style={styles.hint}>
        {getStatusHint(state)}
        {draftCount > 0 && ` Backups leave out your ${formatCount(draftCount, 'unsaved draft')}.`}
      </Caption>
    </>
  );
}

function getStatusHint({ lastBackupAt, firstPendingEditAt }: BackupStateRow): string {
  if (lastBackupAt === null)
    return 'A backup is one file that holds your whole journal, photos and files included.';
  return firstPendingEditAt === null
    ? 'It holds everything you have saved on this device.'
    : 'Your journal has changed since then.';
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { maxWidth: 300 },
});
