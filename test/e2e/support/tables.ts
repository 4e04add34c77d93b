import { pressButton } from './actions';
import { expect } from './fixtures';

/** The cards of a row list, or on a wide screen the rows of its grid. */
export function getListedRows(page) {
  return page
    .getByRole('row')
    .filter({ has: page.getByRole('cell') })
    .or(page.getByRole('article'));
}

/** Compares from top to bottom, since a recycling list reorders its elements. */
export function expectListedRows(page, patterns) {
  const listTexts = (rows) =>
    rows
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((row) => row.textContent);
  return expect
    .poll(() => getListedRows(page).evaluateAll(listTexts))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

export function pressRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Opens the `Select` called `label` within `scope`, and picks `optionName`. */
export async function selectOption(scope, label, optionName) {
  const button = scope.getByRole('button', { name: new RegExp(`^${label}(:|$)`) });
  await button.click();
  await pressRadio(button.page().getByRole('radiogroup', { name: label }), optionName);
}

export async function chooseCsvFile(page, name, lines) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
