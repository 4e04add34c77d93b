import { useHasRouteParam } from '@/app/routing/useHasRouteParam';
import { Caption } from '@/components/common/Caption';
import { Text } from '@/components/common/Text';
import { BlurredContent } from '@/components/ui/cards/BlurredContent';
import { Card } from '@/components/ui/cards/Card';
import { Spans } from '@/components/ui/markdown/Spans';
import { buildItemTree } from '@/core/checklists/itemTree';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { listExcerptSpans } from '@/core/markdown/excerpt';
import { sortDishes } from '@/core/meals/mealParts';
import type { Template } from '@/core/templates/templates';
import { joinLabels } from '@/core/text/joinLabels';
import { revealEntry } from '@/stores/viewer';

import {
  describeProblem,
  getTemplateIcon,
  getTemplateName,
  summarizeTemplate,
} from './templateLabels';

const MAX_EXCERPT_LENGTH = 300;

/** Pressing the card of a blurred template reveals it, instead of calling `onPress`. */
export function TemplateCard({ template, onPress }: { template: Template; onPress: () => void }) {
  const isOpen = useHasRouteParam('templateId', template.id);
  const isBlurred = template.status === 'blurred';
  const name = getTemplateName(template);
  const problem = describeProblem(template);
  return (
    <Card
      icon={getTemplateIcon(template)}
      name={name}
      caption={joinLabels(summarizeTemplate(template), isBlurred && 'Tap to show')}
      isSelected={isOpen}
      onPress={isBlurred ? () => revealEntry(template.id) : onPress}
    >
      {isBlurred ? (
        <BlurredContent />
      ) : (
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
      )}
      {template.status === 'open' && <Excerpt document={template.document} />}
      {problem !== null && <Caption color="amber">{problem}</Caption>}
    </Card>
  );
}

/** The names of the items or dishes, or else the start of the text. */
function Excerpt({ document: { entry, checklistItems, dishes } }: { document: EntryDocument }) {
  const names = [
    ...buildItemTree(checklistItems).roots.map(({ item }) => item.text),
    ...sortDishes(dishes).map((dish) => dish.name),
  ];
  const spans = listExcerptSpans(entry.body.slice(0, MAX_EXCERPT_LENGTH));
  if (names.length === 0 && spans.length === 0) return null;
  return (
    <Text variant="prose" numberOfLines={2}>
      {names.join(', ').slice(0, MAX_EXCERPT_LENGTH) || <Spans spans={spans} />}
    </Text>
  );
}
