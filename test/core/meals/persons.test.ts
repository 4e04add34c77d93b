import { getDocument } from '@/core/entries/entryDocument';
import { countPersonMeals, deletePerson } from '@/core/meals/deletePerson';
import { listPersons, NO_TARGETS, OWNER_PERSON_ID } from '@/core/persons/persons';

import { createTestServices } from '../../fakes/testServices';
import { addMeal, addPerson, buildQuickDish } from '../../support/meals';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test('a new journal has an owner without targets', async () => {
  expect(await services.database.read(listPersons)).toEqual([
    { id: OWNER_PERSON_ID, name: 'Me', targets: NO_TARGETS },
  ]);
});

test('the owner stays first after being renamed', async () => {
  await addPerson(services, { name: 'Child' });
  await addPerson(services, { id: OWNER_PERSON_ID, name: ' Parent ' });

  expect(await services.database.read(listPersons)).toMatchObject([
    { name: 'Parent' },
    { name: 'Child' },
  ]);
});

test.each([0, 93.5, 10_000])('a target of %d is stored', async (fat) => {
  await addPerson(services, { name: 'Child', fat });

  const [, child] = await services.database.read(listPersons);
  expect(child.targets.fat).toBe(fat);
});

test.each([
  [{ name: 'Child', kcal: 10_001 }, 'kcal'],
  [{ name: 'Child', protein: -1 }, 'protein'],
  [{ name: '  ' }, 'name'],
  [{ name: 'ME' }, 'name'],
])('%j is refused beside its %s field', async (values, field) => {
  await expect(addPerson(services, values)).rejects.toMatchObject({ field });
});

test('the owner cannot be deleted', async () => {
  await expect(
    services.database.write((writer) => deletePerson(writer, OWNER_PERSON_ID)),
  ).rejects.toThrow('cannot delete yourself');
});

describe('deleting a person', () => {
  let childId;
  let exclusiveMeal;
  let sharedMeal;
  beforeEach(async () => {
    childId = await addPerson(services, { name: 'Child' });
    const milk = buildQuickDish('Milk', 120, { [childId]: 1 });
    const stew = buildQuickDish('Stew', 600, { [OWNER_PERSON_ID]: 1, [childId]: 0.5 });
    exclusiveMeal = await addMeal(services, [milk]);
    sharedMeal = await addMeal(services, [stew, milk]);
    await addMeal(services, [milk], { isHidden: 1 });
    await addMeal(services, [buildQuickDish('Coffee', 5)]);
  });

  async function readAfterDeletion({ entry }) {
    await services.database.write((writer) => deletePerson(writer, childId));
    return services.database.read((reader) => getDocument(reader, entry.id));
  }

  test('counts the meals that go and those that stay', async () => {
    const counts = await services.database.read((reader) => countPersonMeals(reader, childId));

    expect(counts).toEqual({ exclusiveCount: 2, sharedCount: 1 });
  });

  test('deletes the meals that only they have', async () => {
    expect(await readAfterDeletion(exclusiveMeal)).toBeNull();
  });

  test('removes their portions and their own dishes from a shared meal', async () => {
    expect(await readAfterDeletion(sharedMeal)).toMatchObject({
      dishes: [{ name: 'Stew' }],
      portions: [{ personId: OWNER_PERSON_ID, amount: 1 }],
    });
  });
});
