import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { SectionBackButton } from '@/app/routing/SectionBackButton';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';
import { MACROS, NUTRIENT_LABELS } from '@/core/nutrition/nutrition';
import { OWNER_PERSON_ID, type Person } from '@/core/persons/persons';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { PersonDialog } from './PersonDialog';
import { usePersons } from './queries';

export function PersonsScreen() {
  const personsQuery = usePersons();
  const [dialog, setDialog] = useState<{ person?: Person } | null>(null);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Persons" subtitle="Your household and their daily targets" />}
      actions={
        <>
          <SectionBackButton />
          <Spacer />
          <Button label="Add person" icon={Plus} variant="primary" onPress={() => setDialog({})} />
        </>
      }
    >
      <QueryView query={personsQuery}>
        {(persons) => (
          <>
            <Column>
              {persons.map((person) => (
                <PersonRow key={person.id} person={person} onPress={() => setDialog({ person })} />
              ))}
            </Column>
            {persons.length === 1 && (
              <EmptyState
                icon={Users}
                message="Add the people you cook for. Each gets their own portions and daily totals."
              />
            )}
          </>
        )}
      </QueryView>
      {dialog && <PersonDialog person={dialog.person} onClose={() => setDialog(null)} />}
    </ScrollScreen>
  );
}

function PersonRow({ person, onPress }: { person: Person; onPress: () => void }) {
  const { formatNumber } = useLocale();
  const { targets } = person;
  const macroLabels = MACROS.filter((macro) => targets[macro] > 0).map(
    (macro) => `${NUTRIENT_LABELS[macro]} ${formatNumber(targets[macro], 1)} g`,
  );
  const lines = [
    targets.kcal > 0 ? `${formatNumber(targets.kcal, 1)} kcal a day` : '',
    joinLabels(...macroLabels),
  ];
  return (
    <ListRow
      label={person.name}
      icon={User}
      description={lines.filter(Boolean).join('\n') || 'No daily targets yet'}
      trailing={person.id === OWNER_PERSON_ID ? <Chip text="You" /> : undefined}
      onPress={onPress}
    />
  );
}
