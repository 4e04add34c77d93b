import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button, IconButton } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { BackButton } from '@/components/ui/BackButton';
import type { OpenTemplate } from '@/core/templates/templates';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { DocumentPreview } from './DocumentPreview';
import { DeleteTemplateButton } from '../DeleteTemplateButton';
import { useTemplate } from '../queries';
import { describeProblem, summarizeTemplate } from '../templateLabels';
import { UnavailableTemplate } from '../UnavailableTemplate';
import { useTemplateNavigation, type TemplateParams } from '../useTemplateNavigation';

export function TemplateScreen({ route }: ScreenProps<TemplateParams>) {
  return (
    <QueryView query={useTemplate(route.params.templateId)}>
      {(template) =>
        template?.status === 'open' ? (
          <TemplatePreview key={template.id} template={template} />
        ) : (
          <UnavailableTemplate template={template} />
        )
      }
    </QueryView>
  );
}

function TemplatePreview({ template }: { template: OpenTemplate }) {
  const navigation = useNavigation();
  const { today } = useLocale();
  const { editTemplate, startFromTemplate } = useTemplateNavigation();
  const { id, name, document } = template;
  const problem = describeProblem(template);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={name} subtitle={joinLabels('Template', summarizeTemplate(template))} />
      }
      footer={
        <ListRow
          label="Make it a routine"
          description="Add it every day, week or month"
          icon={Repeat}
          onPress={() => navigation.navigate('NewRoutine', { templateId: id })}
        />
      }
      actions={
        <>
          <BackButton />
          <DeleteTemplateButton templateId={id} />
          <IconButton icon={Pencil} label="Edit" onPress={() => editTemplate(id)} />
          <Spacer />
          <Button
            label="Use today"
            variant="primary"
            onPress={() => startFromTemplate(template, today)}
          />
        </>
      }
    >
      {problem !== null && <Notice tone="amber" icon={TriangleAlert} message={problem} />}
      <DocumentPreview document={document} hasTitle={document.entry.title.trim() !== name} />
    </ScrollScreen>
  );
}
