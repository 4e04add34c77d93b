import { revertChanges } from '@/core/database/revertChanges';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { getEntry } from '@/core/entries/entryAccess';
import { copyDays, copyMeal, moveMeal } from '@/core/meals/copyMeals';
import { createFoodDish } from '@/core/meals/dish';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import {
  addMeal,
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  getDayKcal,
  getPersonDay,
  storeFood,
} from '../../support/meals';

const TOMORROW = '2027-01-08';
const DAY_COPIES = [{ sourceDay: TEST_DAY, targetDay: TOMORROW }];

let services;
let childId;
let sharedStew;
beforeEach(async () => {
  services = await createTestServices();
  childId = await addPerson(services, { name: 'Child' });
  sharedStew = buildQuickDish('Stew', 600, { [OWNER_PERSON_ID]: 1, [childId]: 0.5 });
});

function copyToTomorrow({ personId, viewer } = {}) {
  return services.database.write(
    (writer) => copyDays(writer, { dayCopies: DAY_COPIES, personId }),
    { viewer },
  );
}

function listTomorrowKcal() {
  return Promise.all([OWNER_PERSON_ID, childId].map((id) => getDayKcal(services, TOMORROW, id)));
}

test("a moved meal stands at its new slot's usual time", async () => {
  const { entry } = await addMeal(services, [sharedStew]);
  await services.database.write((writer) =>
    moveMeal(writer, { entryId: entry.id, day: TOMORROW, slot: 'dinner' }),
  );

  const moved = await services.database.read((reader) => getEntry(reader, entry.id));
  expect(moved).toMatchObject({ day: TOMORROW, mealSlot: 'dinner', time: '18:30' });
});

test("a copied meal has each person's portion", async () => {
  const { entry } = await addMeal(services, [sharedStew]);
  await services.database.write((writer) =>
    copyMeal(writer, { entryId: entry.id, days: [TOMORROW], slot: 'lunch' }),
  );

  expect(await listTomorrowKcal()).toEqual([600, 300]);
});

test('only the copies from today on get the current figures', async () => {
  const oats = await storeFood(services, { name: 'Oats', per100g: buildNutrition(400) });
  const { entry } = await addMeal(services, [buildDish(createFoodDish(oats), 100)], {
    day: '2027-01-01',
  });
  await storeFood(services, { ...oats, per100g: buildNutrition(380) });
  const days = ['2027-01-02', TOMORROW];
  await services.database.write((writer) =>
    copyMeal(writer, { entryId: entry.id, days, slot: 'lunch' }),
  );

  expect(await Promise.all(days.map((day) => getDayKcal(services, day)))).toEqual([400, 380]);
});

test('copying a day adds to what is planned', async () => {
  await addMeal(services, [sharedStew]);
  await addMeal(services, [buildQuickDish('Salad', 200)], { day: TOMORROW });
  await copyToTomorrow();

  expect(await listTomorrowKcal()).toEqual([800, 300]);
});

test('a day can be copied for one person', async () => {
  await addMeal(services, [sharedStew]);
  await copyToTomorrow({ personId: childId });

  expect(await listTomorrowKcal()).toEqual([null, 300]);
});

test('a second copy adds only the persons who lack the meal', async () => {
  await addMeal(services, [sharedStew]);
  await copyToTomorrow({ personId: childId });
  await copyToTomorrow();

  expect(await listTomorrowKcal()).toEqual([600, 300]);
});

test('a copy that would add nothing is refused', async () => {
  await addMeal(services, [sharedStew]);
  await copyToTomorrow();

  await expect(copyToTomorrow()).rejects.toThrow('There are no new meals to copy.');
});

test('a day copy skips hidden meals and keeps blurred ones blurred', async () => {
  await addMeal(services, [sharedStew], { isHidden: 1 });
  await addMeal(services, [sharedStew], { slot: 'dinner', isBlurred: 1 });
  await copyToTomorrow({ viewer: UNRESTRICTED_VIEWER });

  expect((await getPersonDay(services, TOMORROW)).meals).toMatchObject([{ access: 'blurred' }]);
});

test('undoing a copy leaves only the original', async () => {
  await addMeal(services, [sharedStew]);
  const changes = await services.database.write(async (writer) => {
    await copyDays(writer, { dayCopies: DAY_COPIES });
    return writer.changes;
  });
  await services.database.write((writer) => revertChanges(writer, changes));

  expect(await listTomorrowKcal()).toEqual([null, null]);
  expect(await getDayKcal(services)).toBe(600);
});

test('a copy does not double a meal that is hidden on the target day', async () => {
  await addMeal(services, [sharedStew]);
  await addMeal(services, [sharedStew], { day: TOMORROW, isHidden: 1 });

  await expect(copyToTomorrow()).rejects.toThrow('There are no new meals to copy.');
});

test('a past meal that moves to the future gets the current figures', async () => {
  const oats = await storeFood(services, { name: 'Oats', per100g: buildNutrition(400) });
  const { entry } = await addMeal(services, [buildDish(createFoodDish(oats), 100)], {
    day: '2027-01-06',
  });
  await storeFood(services, { ...oats, per100g: buildNutrition(200) });
  await services.database.write((writer) =>
    moveMeal(writer, { entryId: entry.id, day: TOMORROW, slot: 'lunch' }),
  );

  expect(await getDayKcal(services, TOMORROW)).toBe(200);
});
