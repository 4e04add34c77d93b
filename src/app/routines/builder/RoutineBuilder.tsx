import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useTemplates } from '@/app/templates/queries';
import { describeProblem } from '@/app/templates/templateLabels';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { BackButton } from '@/components/ui/BackButton';
import { toFlag } from '@/core/database/schema/columns';
import { getFieldError } from '@/core/errors/userError';
import { getTemplateValues, isRoutineStopped, type RoutineInput } from '@/core/routines/routines';
import type { Template } from '@/core/templates/templates';

import { RunPreview } from './RunPreview';
import { ScheduleFields } from './ScheduleFields';
import { TemplateField } from './TemplateField';
import type { RoutineForm } from './useRoutineForm';

type RoutineBuilderProps = {
  form: RoutineForm;
  initialInput: RoutineInput;
  header: ReactNode;
  isPaused?: boolean;
  /** Shown between Back and Save. */
  actions?: ReactNode;
};

export function RoutineBuilder(props: RoutineBuilderProps) {
  const { form, initialInput, header, isPaused = false, actions } = props;
  const input = { ...initialInput, ...form.changes };
  return (
    <ScrollScreen
      header={header}
      actions={
        <>
          <BackButton />
          {actions}
          <Spacer />
          <Button
            label="Save"
            shortcut="save"
            variant="primary"
            isDisabled={form.save.isPending}
            onPress={() => form.save.mutate(input)}
          />
        </>
      }
    >
      <QueryView query={useTemplates()}>
        {(templates) => (
          <BuilderFields form={form} input={input} templates={templates} isPaused={isPaused} />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

type BuilderFieldsProps = {
  form: RoutineForm;
  input: RoutineInput;
  templates: readonly Template[];
  isPaused: boolean;
};

function BuilderFields({ form, input, templates, isPaused }: BuilderFieldsProps) {
  const { updateInput, save } = form;
  const template = templates.find(({ id }) => id === input.templateId) ?? null;
  const problem = input.templateId === '' ? null : describeProblem(template);
  const isStopped = problem !== null && isRoutineStopped(template);
  const advice = template ? 'Edit the template, or choose another.' : 'Choose another template.';

  return (
    <>
      {problem !== null && (
        <Notice
          tone={isStopped ? 'red' : 'amber'}
          icon={TriangleAlert}
          message={problem}
          detail={isStopped ? `This routine has stopped. ${advice}` : undefined}
        />
      )}
      <Column>
        <TemplateField
          templates={templates}
          value={template}
          error={getFieldError(save.error, 'templateId')}
          onChange={(selected) => updateInput(getTemplateValues(selected))}
        />
        {template?.status === 'open' && template.document.cells.length > 0 && (
          <SwitchRow
            label="Fixed values"
            description="Log the template’s values each time, such as a rent or a dose"
            isOn={input.hasFixedValues === 1}
            onChange={(isOn) => updateInput({ hasFixedValues: toFlag(isOn) })}
          />
        )}
      </Column>
      <ScheduleFields
        schedule={input}
        weekdaysError={getFieldError(save.error, 'weekdays')}
        onChange={updateInput}
      />
      <RunPreview input={input} template={template} isRunning={!isPaused && !isStopped} />
    </>
  );
}
