import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { BackButton } from '@/components/ui/BackButton';
import type { OpenTemplate, Template } from '@/core/templates/templates';
import { revealEntry } from '@/stores/viewer';

import { DeleteTemplateButton } from './DeleteTemplateButton';
import { describeProblem, getTemplateIcon } from './templateLabels';

export type ClosedTemplate = Exclude<Template, OpenTemplate> | null;

export function UnavailableTemplate({ template }: { template: ClosedTemplate }) {
  const message = template
    ? (describeProblem(template) ?? 'This template is blurred.')
    : 'This template was deleted, or is not available here.';
  return (
    <ScrollScreen
      actions={
        <>
          <BackButton />
          {template?.status === 'unreadable' && <DeleteTemplateButton templateId={template.id} />}
        </>
      }
    >
      <EmptyState icon={getTemplateIcon(template)} message={message}>
        {template?.status === 'blurred' && (
          <Button
            label="Show template"
            variant="primary"
            onPress={() => revealEntry(template.id)}
          />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
