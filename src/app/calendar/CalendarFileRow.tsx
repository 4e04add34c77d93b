import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import type { CalendarFile } from '@/core/calendar/files/calendarFiles';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { CalendarSwitch } from './CalendarSwitch';
import { useRemoveCalendarFile } from './fileQueries';

export function CalendarFileRow({ file }: { file: CalendarFile }) {
  const { formatInstant } = useLocale();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removeFile = useRemoveCalendarFile();
  const contentLabel = joinLabels(file.fileName, formatCount(file.eventCount, 'event'));

  return (
    <Column>
      <Row>
        <Column isFlexible>
          <CalendarSwitch
            calendar={file}
            description={`${contentLabel}\nOpened ${formatInstant(file.openedAt)}`}
          />
        </Column>
        <IconButton
          icon={Trash}
          label={`Remove ${file.name}`}
          variant="plain"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Row>
      {file.problemCount > 0 && (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          message={`${formatCount(file.problemCount, 'event')} in ${file.name} could not be shown`}
          detail={file.problemSummary}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Remove ${file.name}?`}
          message="Its events will leave the planner. The original file and your overrides are kept."
          confirmLabel="Remove"
          onConfirm={() => removeFile.mutate(file.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Column>
  );
}
