import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';

import { NewTemplateMenu } from '@/app/templates/NewTemplateMenu';
import {
  getTemplateIcon,
  getTemplateName,
  summarizeTemplate,
} from '@/app/templates/templateLabels';
import { useTemplateNavigation } from '@/app/templates/useTemplateNavigation';
import { Button, IconButton } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldButton } from '@/components/common/FieldButton';
import { FormRow } from '@/components/common/FormRow';
import { OptionList, type Option } from '@/components/common/Select';
import type { Template } from '@/core/templates/templates';

type TemplateFieldProps = {
  templates: readonly Template[];
  value: Template | null;
  error: string | undefined;
  onChange: (template: Template) => void;
};

function toOption(template: Template): Option<string> {
  return {
    value: template.id,
    label: getTemplateName(template),
    description: summarizeTemplate(template),
    icon: getTemplateIcon(template),
  };
}

/** Chooses, edits or writes the routine's template without losing the rest of the form. */
export function TemplateField({ templates, value, error, onChange }: TemplateFieldProps) {
  const { createTemplate, editTemplate } = useTemplateNavigation();
  const [openDialog, setOpenDialog] = useState<'list' | 'new' | null>(null);
  const [newTemplateId, setNewTemplateId] = useState('');
  const hasTemplates = templates.length > 0;
  const isNewTemplateSaved = templates.some(({ id }) => id === newTemplateId);
  const closeDialog = () => setOpenDialog(null);

  function selectTemplate(templateId: string) {
    const template = templates.find(({ id }) => id === templateId);
    if (template) onChange(template);
  }

  const selectNewTemplate = useEffectEvent(() => selectTemplate(newTemplateId));
  useEffect(() => {
    if (isNewTemplateSaved) selectNewTemplate();
  }, [isNewTemplateSaved]);

  return (
    <FormRow label="Template" error={error}>
      <FieldButton
        label="Template"
        value={value ? getTemplateName(value) : undefined}
        placeholder={hasTemplates ? 'Choose a template' : 'Write a template'}
        trailingIcon={hasTemplates ? ChevronDown : Plus}
        onPress={() => setOpenDialog(hasTemplates ? 'list' : 'new')}
      />
      {value && (
        <IconButton
          icon={Pencil}
          label="Edit template"
          onPress={() => editTemplate(value.id, 'back')}
        />
      )}
      {openDialog === 'list' && (
        <Dialog
          title="Template"
          onClose={closeDialog}
          actions={
            <Button
              label="New template"
              icon={Plus}
              isFlexible
              onPress={() => setOpenDialog('new')}
            />
          }
        >
          <OptionList
            label="Template"
            options={templates.map(toOption)}
            value={value?.id}
            onChange={(templateId) => {
              closeDialog();
              selectTemplate(templateId);
            }}
          />
        </Dialog>
      )}
      {openDialog === 'new' && (
        <NewTemplateMenu
          onSelect={(kind) => setNewTemplateId(createTemplate(kind, 'back'))}
          onClose={closeDialog}
        />
      )}
    </FormRow>
  );
}
