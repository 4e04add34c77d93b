export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Covered screens stay in the page, so a plain `getByText` can match them too. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getCard(page, name) {
  return page.getByRole('article', { name, exact: true });
}

export function openCard(page, name) {
  return getCard(page, name).getByRole('button').first().click();
}

/** Uses the sidebar or tab bar, going through More where a phone has no tab for the section. */
export async function openSection(page, name) {
  const sections = page.getByRole('tablist', { name: 'Sections' });
  await sections.waitFor();
  const tab = sections.getByRole('tab', { name, exact: true });
  if (await tab.isVisible()) return tab.click();
  await sections.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}

export async function startEntry(page, kindLabel) {
  await pressButton(page, 'Add');
  await pressButton(page.getByRole('dialog'), kindLabel);
}

export async function saveEntry(page) {
  await pressButton(page, 'Save');
  await getButton(page, 'More actions').waitFor();
}
