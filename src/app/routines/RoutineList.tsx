import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';

import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { describeSchedule } from '@/core/routines/describeSchedule';
import { STARTER_ROUTINES } from '@/core/routines/starterRoutines';
import { useLocale } from '@/stores/locale';

import { useAddStarterRoutine, useRoutines } from './queries';
import { RoutineCard } from './RoutineCard';

export function RoutineList() {
  return (
    <QueryView query={useRoutines()}>
      {(summaries) =>
        summaries.length === 0 ? (
          <NoRoutines />
        ) : (
          <Column role="region" aria-label="Routines">
            {summaries.map((summary) => (
              <RoutineCard key={summary.routine.id} summary={summary} />
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}

function NoRoutines() {
  const locale = useLocale();
  const addStarter = useAddStarterRoutine();
  return (
    <>
      <EmptyState
        icon={Repeat}
        message="No routines yet — tap + to build your own, or start with one of these."
      />
      <Column role="group" aria-label="Starters">
        {STARTER_ROUTINES.map((starter) => (
          <ListRow
            key={starter.name}
            label={starter.name}
            description={describeSchedule(starter.schedule, locale)}
            icon={ENTRY_KINDS[starter.kind].icon}
            trailing={<Icon icon={Plus} size={18} />}
            isDisabled={addStarter.isPending || addStarter.isSuccess}
            onPress={() => addStarter.mutate(starter)}
          />
        ))}
      </Column>
    </>
  );
}
