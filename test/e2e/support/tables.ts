import { pressButton } from './actions';

/** The grid's rows, without its header. */
export function getGridRows(page) {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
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
