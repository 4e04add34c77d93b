import AxeBuilder from '@axe-core/playwright';

import {
  getButton,
  getCard,
  getTextbox,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import {
  getHandlePoint,
  getItemCheckbox,
  getItemList,
  openChecklist,
  readLines,
  startDrag,
  startItemDrag,
} from './support/checklists';
import { expect, test } from './support/fixtures';
import { addChecklist, createNestedLines, createNumberedLines } from '../support/checklists';

function expectLines(page, expected) {
  return expect.poll(() => readLines(page)).toEqual(expected);
}

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('acceptance 11: an item dragged under another becomes its child and keeps its order after a restart @both', async ({
  page,
  openApp,
}) => {
  await openChecklist({ page, openApp }, { lines: ['Pack', 'Leave', 'Socks', 'Torch'] });

  const dropSocks = await startItemDrag(page, 'Socks', 'Pack');
  await expect(page.getByText('Drop inside Pack')).toBeVisible();
  await dropSocks();
  await expectLines(page, ['Pack', '  Socks', 'Leave', 'Torch']);
  const dropTorch = await startItemDrag(page, 'Torch', 'Socks', 0.9);
  await dropTorch();
  await page.getByText('Moved “Torch”').waitFor();
  await page.reload();

  await expectLines(page, ['Pack', '  Socks', '  Torch', 'Leave']);
});

test('dragging to the bottom edge scrolls a branch to the end of a long list @both', async ({
  page,
  openApp,
}) => {
  await openChecklist(
    { page, openApp },
    { lines: ['Pack', '  Socks', ...createNumberedLines(45)] },
  );
  const start = await getHandlePoint(page, 'Pack');
  const listBox = await getItemList(page).boundingBox();

  const dropItem = await startDrag(page, start, { x: start.x, y: listBox.y + listBox.height - 2 });
  await page.getByText('Drop after Item 45').waitFor();
  await dropItem();

  await expect
    .poll(async () => (await readLines(page)).slice(-3))
    .toEqual(['Item 45', 'Pack', '  Socks']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a new checklist saves the outline that is still in its quick-add field', async ({
  page,
  openApp,
}) => {
  await openApp();
  await startEntry(page, 'Checklist');
  await getTextbox(page, 'New items').pressSequentially('Tickets\n');
  await getTextbox(page, 'New items').fill('1. Pack\n   - [x] Socks\n2. Leave');
  await saveEntry(page);

  await expectLines(page, ['Tickets', 'Pack', '  [x] Socks', 'Leave']);
});

test('an outline typed with Enter, Tab and Alt+arrows is stored @desktop', async ({
  page,
  openApp,
}) => {
  await openChecklist({ page, openApp }, { lines: ['Pack'] });

  await pressButton(page, 'Edit Pack');
  await page.keyboard.type(' bags\nSocks');
  await pressKeys(page, 'Tab');
  await page.keyboard.type('\nTorch');
  await pressKeys(page, 'Alt+ArrowUp', 'Enter', 'Shift+Tab');
  await page.keyboard.type('Leave');
  await pressKeys(page, 'Escape', 'Alt+ArrowUp', 'Control+Enter');
  await page.getByText('Ticked “Leave”').waitFor();
  await page.reload();

  await expectLines(page, ['[x] Leave', 'Pack bags', '  Torch', '  Socks']);
});

test('typing items past the bottom of the list loses no text', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 390, height: 420 });
  await openChecklist({ page, openApp }, { lines: ['A'] });

  await pressButton(page, 'Edit A');
  await page.keyboard.type('\nB\nC\nD\nE\nF\nG\nH\nI\nJ\nK\nL\nM');

  await expect(page.getByText('0 of 13').last()).toBeVisible();
  await expect(getItemCheckbox(page, 'M')).toBeInViewport();
});

test('Tab follows the visible order after a move @desktop', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: ['Pack', 'Leave', 'Arrive'] });

  await getButton(page, 'Details of Arrive').focus();
  await pressKeys(page, 'Alt+ArrowUp', 'Alt+ArrowUp', 'Tab');

  await expect(getItemCheckbox(getItemList(page), 'Pack')).toBeFocused();
});

test('the toolbar indents an item without moving the caret', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: ['Pack', 'socks'] });

  await getButton(page, 'Edit socks').tap();
  await pressKeys(page, 'Home');
  await getButton(page, 'Indent').tap();
  await page.keyboard.type('Wool ');

  await expectLines(page, ['Pack', '  Wool socks']);
});

test('an item shows the due date and note set in its details', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: ['Pack'] });

  await getButton(page, 'Details of Pack').tap();
  await page.getByLabel('Due date', { exact: true }).fill('2027-01-06');
  await getTextbox(page, 'Note').fill('Small bag');
  await pressButton(page, 'Done');

  await expect(getItemList(page).getByText('Due yesterday | Small bag')).toBeVisible();
});

test('Undo restores a removed branch', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: ['Pack', '  [x] Socks', 'Leave'] });
  await pressButton(page, 'Details of Pack');
  await pressButton(page, 'Remove');
  await expectLines(page, ['Leave']);

  await pressButton(page, 'Undo');

  await expectLines(page, ['Pack', '  [x] Socks', 'Leave']);
});

test('collapsed branches and hidden done items stay so after a restart', async ({
  page,
  openApp,
}) => {
  await openChecklist({ page, openApp }, { lines: ['Pack', '  Socks', '[x] Tickets'] });

  await pressButton(page, 'Collapse Pack, 0 of 1 done');
  await pressButton(page, 'Hide done');
  await page.reload();

  await expectLines(page, ['Pack']);
});

test('leaving the checklist adds the text in its quick-add field', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: ['Pack'] });

  await getTextbox(page, 'New items').fill('Leave');
  await pressButton(page, 'Back');

  await expect(getItemCheckbox(getCard(page, 'Trip'), 'Leave')).toBeVisible();
});

test('a parent ticked on its feed card stays there and ticks its children', async ({
  page,
  openApp,
}) => {
  await openApp({
    seed: (services) => addChecklist(services, { lines: ['Pack', '  Socks', 'Leave'] }),
  });
  const card = getCard(page, 'Trip');

  await getItemCheckbox(card, 'Pack').tap();

  await expect(card).toContainText('2 of 3');
  await expect(getItemCheckbox(card, 'Pack')).toBeChecked();
});

test('a checklist of eight levels has no accessibility violations', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: createNestedLines(8) });
  await expectLines(page, createNestedLines(8));

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

  expect(violations).toEqual([]);
});
