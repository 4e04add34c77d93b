import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import GitMerge from 'lucide-react-native/icons/git-merge';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { getIds } from '@/core/collections/arrays';
import type { Conflict } from '@/core/sync/conflicts';

import { useConflicts, useDismissConflicts } from './queries';

const MAX_VISIBLE_COUNT = 20;

export function ConflictList() {
  const navigation = useNavigation();
  const { data: conflicts = [] } = useConflicts();
  const { mutate: dismissConflicts } = useDismissConflicts();
  const visibleConflicts = conflicts.slice(0, MAX_VISIBLE_COUNT);

  function openConflict({ kind, id }: Conflict) {
    dismissConflicts([id]);
    if (kind === 'entry') navigation.navigate('Entry', { entryId: id });
    else navigation.navigate('Recipe', { recipeId: id });
  }

  if (conflicts.length === 0) return null;
  return (
    <Section
      title="Edited on two devices"
      description="Both versions were kept, one below the other. Open each to tidy it."
    >
      {visibleConflicts.map((conflict) => (
        <ListRow
          key={conflict.id}
          icon={GitMerge}
          label={conflict.title || 'Entry without a title'}
          onPress={() => openConflict(conflict)}
        />
      ))}
      <Button
        label="Mark as reviewed"
        icon={Check}
        onPress={() => dismissConflicts(getIds(visibleConflicts))}
      />
    </Section>
  );
}
