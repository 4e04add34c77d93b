import type { MealSlot } from '@/core/database/schema/meals';
import type { Writer } from '@/core/database/transaction';
import { insertDocuments } from '@/core/entries/entryDocument';
import { createCustomFood } from '@/core/foods/food';
import { saveFood } from '@/core/foods/foods';
import { createFoodDish, createQuickDish, toDishUnit, type DishValues } from '@/core/meals/dish';
import { createRecipeDish } from '@/core/meals/dishSources';
import { addDishes, createMealDocument, type NewDish } from '@/core/meals/mealDocument';
import { MEAL_SLOTS } from '@/core/meals/mealSlots';
import type { Nutrition } from '@/core/nutrition/nutrition';
import { OWNER_PERSON_ID, savePerson } from '@/core/persons/persons';
import { getRecipe } from '@/core/recipes/recipes';
import { addDays, toDay } from '@/core/time/days';

import { SAMPLE_RECIPE_IDS } from './recipes';

const CHILD_ID = 'sample-child';
const FIRST_DAY_OFFSET = -3;

type DayMenu = Partial<Record<MealSlot, NewDish[]>>;

/** Two persons and six days of meals around today. Needs the sample recipes. */
export async function seedMeals(writer: Writer): Promise<void> {
  await savePerson(writer, {
    id: OWNER_PERSON_ID,
    name: 'Me',
    targets: { kcal: 2000, protein: 110, carbs: 240, fat: 67 },
  });
  await savePerson(writer, {
    id: CHILD_ID,
    name: 'Child',
    targets: { kcal: 1500, protein: 70, carbs: 190, fat: 50 },
  });

  const documents = (await buildMenus(writer)).flatMap((menu, index) => {
    const day = addDays(toDay(writer.now), FIRST_DAY_OFFSET + index);
    return MEAL_SLOTS.flatMap((slot) => {
      const dishes = menu[slot];
      const document = createMealDocument(writer.generateId(), writer.now, { day, slot });
      return dishes ? [addDishes(document, dishes, writer.generateId)] : [];
    });
  });
  await insertDocuments(writer, documents);
}

async function buildMenus(writer: Writer): Promise<DayMenu[]> {
  const egg = await createPortionDish(writer, {
    name: 'Eggs',
    unit: 'egg',
    grams: 50,
    per100g: { kcal: 143, protein: 12.6, carbs: 0.7, fat: 9.5 },
  });
  const toast = await createPortionDish(writer, {
    name: 'Toast',
    unit: 'slice',
    grams: 45,
    per100g: { kcal: 252, protein: 12.4, carbs: 42.7, fat: 3.5 },
  });
  const yoghurt = await createPortionDish(writer, {
    name: 'Yoghurt',
    unit: 'pot',
    grams: 150,
    per100g: { kcal: 97, protein: 9, carbs: 4, fat: 5 },
  });
  const wrap = createQuickDish('Chicken wrap', { kcal: 560, protein: 38, carbs: 58, fat: 19 });
  const pizza = createQuickDish('Pizza out', { kcal: 800, protein: null, carbs: null, fat: null });

  const eggsOnToast = [shareDish(egg, 3, 2), shareDish(toast, 2, 2)];
  const oats = await shareRecipe(writer, SAMPLE_RECIPE_IDS.oatsWithBerries);
  const lentils = await shareRecipe(writer, SAMPLE_RECIPE_IDS.lentilBowl);
  const salmon = await shareRecipe(writer, SAMPLE_RECIPE_IDS.salmonTrayBake);
  const chilli = await shareRecipe(writer, SAMPLE_RECIPE_IDS.beanChilli);
  const wraps = [shareDish(wrap, 1, 0.75)];
  const snack = [shareDish(yoghurt, 1, 1)];
  return [
    { breakfast: eggsOnToast, lunch: wraps, dinner: salmon, snack },
    { breakfast: oats, lunch: lentils, dinner: chilli, snack },
    { breakfast: eggsOnToast, lunch: wraps, snack },
    {
      breakfast: oats,
      lunch: lentils,
      dinner: salmon,
      snack: [shareDish(yoghurt, 2, 1), shareDish(toast, 1, 1)],
    },
    { breakfast: eggsOnToast, lunch: lentils, dinner: chilli, snack },
    { breakfast: oats, dinner: [shareDish(pizza, 1, 0.5)] },
  ];
}

function shareDish(values: DishValues, ownerAmount: number, childAmount: number): NewDish {
  return { values, amounts: { [OWNER_PERSON_ID]: ownerAmount, [CHILD_ID]: childAmount } };
}

async function shareRecipe(writer: Writer, recipeId: string): Promise<NewDish[]> {
  const recipe = await getRecipe(writer, recipeId);
  if (!recipe) throw new Error(`Sample recipe ${recipeId} must be seeded before the meals.`);
  return [shareDish(createRecipeDish(recipe), 1, 0.75)];
}

async function createPortionDish(
  writer: Writer,
  { name, per100g, unit, grams }: { name: string; per100g: Nutrition; unit: string; grams: number },
): Promise<DishValues> {
  const portion = { id: writer.generateId(), name: unit, grams };
  const food = createCustomFood({ id: writer.generateId(), name, per100g, portions: [portion] });
  return createFoodDish(await saveFood(writer, food), toDishUnit(portion));
}
