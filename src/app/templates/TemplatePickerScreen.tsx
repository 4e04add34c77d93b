import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { DateField } from '@/components/common/DateTimeField';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { BackButton } from '@/components/ui/BackButton';
import type { Template } from '@/core/templates/templates';
import { useLocale } from '@/stores/locale';

import { NewTemplateMenu } from './NewTemplateMenu';
import { TemplateList } from './TemplateList';
import { useTemplateNavigation } from './useTemplateNavigation';

export function TemplatePickerScreen() {
  const { today, formatRelativeDay } = useLocale();
  const { createTemplate, openTemplate, startFromTemplate } = useTemplateNavigation();
  const [day, setDay] = useState(today);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function selectTemplate(template: Template) {
    if (template.status === 'open') startFromTemplate(template, day);
    else openTemplate(template.id);
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="From template"
          subtitle={`A new entry for ${formatRelativeDay(day)}`}
        />
      }
      actions={
        <>
          <BackButton />
          <DateField label="Day of the new entry" value={day} onChange={setDay} />
          <IconButton icon={Plus} label="New template" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <TemplateList onSelect={selectTemplate} onCreate={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <NewTemplateMenu
          onSelect={(kind) => createTemplate(kind, 'back')}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
