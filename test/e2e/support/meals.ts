import { getButton, getTextbox, pressButton } from './actions';

export function getGroup(scope, name) {
  return scope.getByRole('group', { name, exact: true });
}

/** `values` maps the names of text fields to what is typed into them. */
export async function fillFields(scope, values) {
  for (const [name, value] of Object.entries(values)) await getTextbox(scope, name).fill(value);
}

export async function addQuickMeal(page, values) {
  await pressButton(page, 'Quick meal');
  await fillFields(page.getByRole('dialog'), values);
  await pressButton(page, 'Done');
}

export async function addSavedDish(page, name) {
  await pressButton(page, 'Add food or recipe');
  await getTextbox(page, 'Search foods').fill(name);
  await getButton(page.getByRole('dialog'), name).first().click();
}

export function toggleCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name }).click();
}
