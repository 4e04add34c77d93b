import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { UnsavedChangesGuard } from '@/app/routing/UnsavedChangesGuard';
import { useOpenSection } from '@/app/routing/useOpenSection';
import { useTemplate } from '@/app/templates/queries';
import { getTemplateName } from '@/app/templates/templateLabels';
import { IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { BackButton } from '@/components/ui/BackButton';
import { createRoutineInput, getTemplateValues } from '@/core/routines/routines';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { RoutineBuilder } from './RoutineBuilder';
import { useRoutineForm } from './useRoutineForm';
import { describeStatus } from '../describeStatus';
import { PauseButton } from '../PauseButton';
import { useRoutines } from '../queries';

export type NewRoutineParams = { templateId?: string };
export type RoutineParams = { routineId: string };

export function NewRoutineScreen({ route }: ScreenProps<NewRoutineParams | undefined>) {
  const { generateId } = useServices();
  const { today } = useLocale();
  const [defaults] = useState(() => createRoutineInput(generateId(), today));
  const openSection = useOpenSection();
  const form = useRoutineForm(() =>
    openSection({ screen: 'Routines', params: { tab: undefined } }),
  );
  return (
    <>
      <QueryView query={useTemplate(route.params?.templateId ?? '')}>
        {(template) => (
          <RoutineBuilder
            form={form}
            initialInput={template ? { ...defaults, ...getTemplateValues(template) } : defaults}
            header={<ScreenHeader title="New routine" subtitle="Choose what to add, and when" />}
          />
        )}
      </QueryView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </>
  );
}

export function RoutineScreen({ route: { params } }: ScreenProps<RoutineParams>) {
  return <StoredRoutine key={params.routineId} routineId={params.routineId} />;
}

function StoredRoutine({ routineId }: RoutineParams) {
  const navigation = useNavigation();
  const locale = useLocale();
  const form = useRoutineForm(() => navigation.goBack());
  return (
    <>
      <QueryView query={useRoutines()}>
        {(summaries) => {
          const summary = summaries.find(({ routine }) => routine.id === routineId);
          if (!summary) return <MissingRoutine />;
          const { isPaused, activeSince, ...initialInput } = summary.routine;
          return (
            <RoutineBuilder
              form={form}
              initialInput={initialInput}
              header={
                <ScreenHeader
                  title={getTemplateName(summary.template)}
                  subtitle={joinLabels('Routine', describeStatus(summary, locale))}
                />
              }
              isPaused={isPaused === 1}
              actions={
                <>
                  <IconButton
                    icon={Trash}
                    label="Delete routine"
                    onPress={() => form.deleteRoutine(routineId)}
                  />
                  <PauseButton routine={summary.routine} />
                </>
              }
            />
          );
        }}
      </QueryView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </>
  );
}

function MissingRoutine() {
  return (
    <ScrollScreen actions={<BackButton />}>
      <EmptyState icon={Repeat} message="This routine was deleted, or is not available here." />
    </ScrollScreen>
  );
}
