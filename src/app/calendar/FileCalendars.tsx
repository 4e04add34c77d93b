import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';
import type { CalendarFile } from '@/core/calendar/files/calendarFiles';
import type { ParsedCalendar } from '@/core/calendar/ics/parseCalendarFile';
import { describeError } from '@/core/errors/userError';
import { formatCount } from '@/core/text/formatCount';
import { showErrorToast, showToast } from '@/stores/toast';

import { CalendarFileRow } from './CalendarFileRow';
import { useCalendarFiles, useParseCalendarFile, useSaveCalendarFile } from './fileQueries';
import { ReplaceFileDialog } from './ReplaceFileDialog';

export function FileCalendars() {
  const { fileDialogs } = useServices();
  const filesQuery = useCalendarFiles();
  const parseFile = useParseCalendarFile();
  const saveFile = useSaveCalendarFile();
  const parsedFile = parseFile.data;
  const isOpening = parseFile.isPending || saveFile.isPending;

  async function openFile() {
    const [file] = await fileDialogs.pickFiles({
      mimeTypes: ['text/calendar'],
      extensions: ['.ics', '.ical'],
    });
    if (!file) return;
    parseFile.mutate(file, {
      onSuccess({ calendar, previousCopy }) {
        if (!previousCopy || previousCopy.isCertain) saveCalendar(calendar, previousCopy?.file.id);
      },
    });
  }

  function saveCalendar(calendar: ParsedCalendar, replacedFileId?: string) {
    parseFile.reset();
    const verb = replacedFileId ? 'Updated' : 'Added';
    saveFile.mutate(
      { calendar, replacedFileId },
      {
        onSuccess: ({ name, eventCount }) =>
          showToast({ message: `${verb} ${name}: ${formatCount(eventCount, 'event')}` }),
      },
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Calendars" subtitle="Calendar files shown in the planner" />}
      footer={
        parseFile.isError && (
          <Notice tone="red" icon={TriangleAlert} message={describeError(parseFile.error)} />
        )
      }
      actions={
        <>
          <BackButton />
          <Button
            label={isOpening ? 'Opening…' : 'Open calendar file'}
            icon={FileUp}
            variant="primary"
            isFlexible
            isDisabled={isOpening}
            onPress={() => void openFile().catch(showErrorToast)}
          />
        </>
      }
    >
      <QueryView query={filesQuery}>{(files) => <FileList files={files} />}</QueryView>
      {parsedFile?.previousCopy?.isCertain === false && (
        <ReplaceFileDialog
          fileName={parsedFile.calendar.fileName}
          storedFile={parsedFile.previousCopy.file}
          onSave={(replacedFileId) => saveCalendar(parsedFile.calendar, replacedFileId)}
          onClose={parseFile.reset}
        />
      )}
    </ScrollScreen>
  );
}

function FileList({ files }: { files: CalendarFile[] }) {
  if (files.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        message="See your events beside your time blocks. Export an .ics file from your calendar app and open it here. It stays on this device."
      />
    );
  }
  return (
    <Column gap="medium">
      <Column>
        {files.map((file) => (
          <CalendarFileRow key={file.id} file={file} />
        ))}
      </Column>
      <Caption>
        A file does not update itself. Open a newer copy to replace it; your overrides are kept.
      </Caption>
    </Column>
  );
}
