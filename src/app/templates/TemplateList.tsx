import CopyPlus from 'lucide-react-native/icons/copy-plus';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import type { Template } from '@/core/templates/templates';

import { useTemplates } from './queries';
import { TemplateCard } from './TemplateCard';

type TemplateListProps = { onSelect: (template: Template) => void; onCreate: () => void };

export function TemplateList({ onSelect, onCreate }: TemplateListProps) {
  return (
    <QueryView query={useTemplates()}>
      {(templates) =>
        templates.length === 0 ? (
          <EmptyState
            icon={CopyPlus}
            message="No templates yet — write one, or choose “Save as template” in any entry’s menu."
          >
            <Button label="Write a template" onPress={onCreate} />
          </EmptyState>
        ) : (
          <Column role="region" aria-label="Templates">
            {templates.map((template) => (
              <TemplateCard
                key={template.id}
                template={template}
                onPress={() => onSelect(template)}
              />
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}
