import AxeBuilder from '@axe-core/playwright';

import { addEntry } from '../support/entries';
import { getButton, getCard, getTextbox, pressButton, saveEntry } from './support/actions';
import { expect, test } from './support/fixtures';

const NEW_NOTE_PATH = '/entry/new-note/edit?kind=note';

const getEntryPath = ({ id }) => `/entry/${id}`;

async function readBody(page) {
  const body = getTextbox(page, 'Body');
  await body.waitFor();
  return (await body.locator('.cm-line').allTextContents()).join('\n');
}

test('text is styled as it is typed, and stored exactly', async ({ page, openApp }) => {
  const text = '## Plan  \n\n  **Bold** _and_ <b>raw</b> \\#1 😀 \n';
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').pressSequentially(text);

  await expect(getTextbox(page, 'Body').getByText('Bold')).toHaveCSS('font-family', /SemiBold/);
  await expect(getTextbox(page, 'Body').getByText('Plan')).toHaveCSS('font-size', '20px');
  await saveEntry(page);
  await page.reload();
  await pressButton(page, 'Edit');
  expect(await readBody(page)).toBe(text);
});

test('the format bar starts a list that Enter continues and ends', async ({ page, openApp }) => {
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').click();
  await pressButton(page, 'More formats');
  await pressButton(page, 'Task');
  await page.keyboard.type('Milk\nEggs\n\nDone');

  expect(await readBody(page)).toBe('- [ ] Milk\n- [ ] Eggs\n\nDone');
});

test('a format shortcut can be undone @desktop', async ({ page, openApp }) => {
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').fill('word');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+b');
  expect(await readBody(page)).toBe('**word**');

  await page.keyboard.press('ControlOrMeta+z');
  expect(await readBody(page)).toBe('word');
});

test('an input method composes inside a tag', async ({ page, context, openApp }) => {
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').pressSequentially('#');
  const session = await context.newCDPSession(page);
  for (const text of ['し', 'しご', 'しごと']) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...caret });
  }
  await session.send('Input.insertText', { text: '仕事' });

  await expect(getButton(page, 'Tags: #仕事')).toBeVisible();
});

test('the caret stays in view as the text grows', async ({ page, openApp }) => {
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').fill('A line\n'.repeat(300));
  await page.keyboard.type('\n\nLast');

  await expect(page.getByText('Last', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('Tab completes a tag, and Enter keeps a new one @desktop', async ({ page, openApp }) => {
  const seed = (services) => addEntry(services, { body: '#running' });
  await openApp({ seed, path: NEW_NOTE_PATH });
  for (const key of ['Tab', 'Enter']) {
    await getTextbox(page, 'Body').pressSequentially('#run');
    await page.getByRole('option', { name: '#running' }).waitFor();
    await page.keyboard.press(key);
  }

  expect(await readBody(page)).toBe('#running #run\n');
});

test('a chip filters the feed to its tag and children', async ({ page, openApp }) => {
  async function seed(services) {
    await addEntry(services, { title: 'Review', body: '#Work/career' });
    await addEntry(services, { title: 'Shed', body: '#workshop' });
  }
  await openApp({ seed, path: NEW_NOTE_PATH });
  await pressButton(page, 'Add tags');
  await getTextbox(page, 'New tag').fill('#work');
  await pressButton(page, 'Done');
  await saveEntry(page);
  await pressButton(page.getByRole('group', { name: 'Tags' }), '#Work');

  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(getCard(page, 'Review')).toBeVisible();
});

test('removing a typed tag changes the text in the editor', async ({ page, openApp }) => {
  await openApp({ path: NEW_NOTE_PATH });
  await getTextbox(page, 'Body').fill('Colour #fade');
  await pressButton(page, 'Tags: #fade');
  await pressButton(page, 'Remove #fade');
  await pressButton(page, 'Done');

  expect(await readBody(page)).toBe('Colour \\#fade');
});

test('a ticked task is stored', async ({ page, openApp }) => {
  const seed = (services) => addEntry(services, { body: '- [ ] Milk\n- [ ] Eggs' });
  await openApp({ seed, path: getEntryPath });
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await expect(page.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  await pressButton(page, 'Edit');

  expect(await readBody(page)).toBe('- [ ] Milk\n- [x] Eggs');
});

test('HTML stays text, and a remote image is a link', async ({ page, openApp }) => {
  const html = '<img src="https://example.com/pixel.png">';
  const seed = (services) =>
    addEntry(services, { body: `${html}\n\n![Ridge](https://example.com/ridge.png)` });
  await openApp({ seed, path: getEntryPath });

  const link = page.getByRole('link', { name: 'Ridge' });
  await expect(link).toHaveAttribute('href', 'https://example.com/ridge.png');
  await expect(page.getByText(html, { exact: true })).toBeVisible();
});

test('a Daystrand link opens its entry in the app', async ({ page, openApp }) => {
  async function seed(services) {
    const target = await addEntry(services, { title: 'Target' });
    return addEntry(services, { title: 'Source', body: `[See](daystrand://entry/${target.id})` });
  }
  await openApp({ seed, path: getEntryPath });
  await page.getByRole('link', { name: 'See' }).click();
  await expect(page.getByRole('heading', { name: 'Target' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Source' })).toBeVisible();
});

test('rendered Markdown has no accessibility violation', async ({ page, openApp }) => {
  const body = '## Plan\n\n- [ ] Call @anna\n1. www.example.com\n\n|a|b|\n|-|-|\n|1|2|\n\n---';
  await openApp({ seed: (services) => addEntry(services, { body }), path: getEntryPath });
  await page.getByRole('table').waitFor();

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a']).analyze();
  expect(violations).toEqual([]);
});
