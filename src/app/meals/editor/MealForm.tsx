import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/app/data/services';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import { usePersons } from '@/app/persons/queries';
import { DateField } from '@/components/common/DateTimeField';
import { FormRow } from '@/components/common/FormRow';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import { getIds } from '@/core/collections/arrays';
import { createRecipeDish } from '@/core/meals/dishSources';
import { addDishes, assignDishes, setMealPersons, type NewDish } from '@/core/meals/mealDocument';
import { sortDishes, type MealParts } from '@/core/meals/mealParts';
import { getMealSlot, getSlotValues } from '@/core/meals/mealSlots';
import { listMealShares } from '@/core/meals/mealSummaries';
import { OWNER_PERSON_ID, type Person } from '@/core/persons/persons';
import { getRecipe } from '@/core/recipes/recipes';
import { showErrorToast } from '@/stores/toast';

import { MealFigures } from '../MealFigures';
import { useDishSuggestions } from '../queries';
import { DishChooser } from './DishChooser';
import { DishPanel } from './DishPanel';
import { PersonToggles } from './PersonToggles';
import { useRemoveDish } from './useRemoveDish';
import { SlotControl } from '../scheduling/SlotControl';

type MealFormProps = {
  draft: EntryDraft;
  /** Leaves out the day, which a template does not have. */
  isUndated?: boolean;
};

export function MealForm(props: MealFormProps) {
  return (
    <QueryView query={usePersons()}>
      {(persons) => <MealFields {...props} persons={persons} />}
    </QueryView>
  );
}

function MealFields({ draft, isUndated, persons }: MealFormProps & { persons: readonly Person[] }) {
  const { database, generateId } = useServices();
  const { params } = useRoute<RouteProp<{ EntryEditor: NewEntryParams }>>();
  const { document, updateDocument, updateEntry } = draft;
  // A meal without dishes has no portions, so the choice of persons cannot live in the document.
  const [personIds, setPersonIds] = useState(
    getInitialPersonIds(document, persons, params.personId),
  );
  const selectedPersons = persons.filter(({ id }) => personIds.includes(id));
  const slot = getMealSlot(document.entry);
  const [firstPersonId = OWNER_PERSON_ID] = personIds;
  const { data: suggestions = [] } = useDishSuggestions({ slot, personId: firstPersonId });
  const removeDish = useRemoveDish(draft);

  function selectPersons(selectedIds: string[]) {
    const recentDishes = suggestions.flatMap(({ dishes }) => dishes);
    setPersonIds(selectedIds);
    updateDocument((current) => setMealPersons(current, selectedIds, recentDishes));
  }

  function appendDishes(dishes: readonly NewDish[]) {
    const assignedDishes = assignDishes(dishes, personIds);
    updateDocument((current) => addDishes(current, assignedDishes, generateId));
  }

  const addLinkedRecipe = useEffectEvent(async () => {
    if (!params.recipeId || document.dishes.length > 0) return;
    const { recipeId } = params;
    const recipe = await database.read((reader) => getRecipe(reader, recipeId));
    if (recipe) appendDishes([{ values: createRecipeDish(recipe), amounts: {} }]);
  });
  useEffect(() => {
    addLinkedRecipe().catch(showErrorToast);
  }, []);

  return (
    <Column gap="large">
      <Column>
        <SlotControl value={slot} onChange={(value) => updateEntry(getSlotValues(value))} />
        {!isUndated && (
          <FormRow label="Day">
            <DateField
              label="Date"
              value={document.entry.day}
              onChange={(day) => updateEntry({ day })}
            />
          </FormRow>
        )}
        <PersonToggles persons={persons} selectedIds={personIds} onChange={selectPersons} />
      </Column>
      <Column>
        {sortDishes(document.dishes).map((dish) => (
          <DishPanel
            key={dish.id}
            draft={draft}
            dish={dish}
            persons={selectedPersons}
            onRemove={() => removeDish(dish)}
          />
        ))}
        {document.dishes.length > 1 && <MealTotals meal={document} persons={selectedPersons} />}
        <DishChooser
          suggestions={suggestions}
          personId={firstPersonId}
          addedDishes={document.dishes}
          onAdd={appendDishes}
        />
      </Column>
    </Column>
  );
}

function MealTotals({ meal, persons }: { meal: MealParts; persons: readonly Person[] }) {
  return (
    <Panel gap="medium" role="group" aria-label="Meal total">
      {listMealShares(meal, persons).map(({ person, nutrition }) => (
        <MealFigures
          key={person.id}
          name={persons.length > 1 ? `Total for ${person.name}` : 'Total'}
          nutrition={nutrition}
        />
      ))}
    </Panel>
  );
}

/** Those who have a portion or, in a new meal, the person whose plan it was started from. */
function getInitialPersonIds(
  meal: MealParts,
  persons: readonly Person[],
  linkedPersonId: string | undefined,
): string[] {
  const allIds = getIds(persons);
  const portionIds = allIds.filter((id) => meal.portions.some(({ personId }) => personId === id));
  if (portionIds.length > 0) return portionIds;
  return [allIds.find((id) => id === linkedPersonId) ?? OWNER_PERSON_ID];
}
