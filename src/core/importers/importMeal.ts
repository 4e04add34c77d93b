import type { Writer } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import type { DishValues } from '@/core/meals/dish';
import { addDishes } from '@/core/meals/mealDocument';
import { listPersons, NO_TARGETS, savePerson, type Person } from '@/core/persons/persons';
import type { DishProperties } from '@/core/transfer/entryProperties';

/** Returns a function that adds exported dishes to a document, creating the persons it lacks. */
export function createDishImporter(writer: Writer) {
  let persons: Person[] | undefined;

  async function resolvePersonId(id: string, name: string): Promise<string> {
    persons ??= await listPersons(writer);
    const storedPerson =
      persons.find((person) => person.id === id) ??
      persons.find((person) => person.name.toLowerCase() === name.toLowerCase());
    if (storedPerson) return storedPerson.id;

    const person = { id, name, targets: NO_TARGETS };
    await savePerson(writer, person);
    persons.push(person);
    return id;
  }

  return async (document: EntryDocument, dishes: readonly DishProperties[]) => {
    let meal = document;
    for (const dish of dishes) {
      const amounts: Record<string, number> = {};
      for (const { personId, person, amount } of dish.portions) {
        amounts[await resolvePersonId(personId, person)] = amount;
      }
      meal = addDishes(meal, [{ values: toDishValues(dish), amounts }], () => dish.id);
    }
    return meal;
  };
}

function toDishValues(dish: DishProperties): DishValues {
  return {
    name: dish.name,
    kcal: dish.kcal ?? null,
    protein: dish.protein ?? null,
    carbs: dish.carbs ?? null,
    fat: dish.fat ?? null,
    partialNutrients: dish.partial ?? '',
    unitName: dish.unit ?? null,
    unitGrams: dish.unitGrams ?? null,
    foodId: dish.foodId ?? null,
    foodPortionId: dish.foodPortionId ?? null,
    recipeId: dish.recipeId ?? null,
  };
}
