import { captureScreen } from './capture';
import { getTextbox, openCard, pressButton, startEntry } from '../e2e/support/actions';
import { getItemList, openChecklist, startItemDrag } from '../e2e/support/checklists';
import { test } from '../e2e/support/fixtures';

const DEEP_TEXTS = [
  'Move house',
  'Pack everything',
  'Kitchen',
  'Top cupboards',
  'Glasses and mugs',
  'Wrap the fragile ones',
  'Find packing paper',
  'Ask next door for old newspapers',
];

test('checklist', async ({ page, openApp }) => {
  await openApp({ withSamples: true, path: '/?kind=checklist' });
  await captureScreen(page, 'checklist-cards');
  await openCard(page, 'Weekend trip');
  await getItemList(page).waitFor();
  await captureScreen(page, 'checklist');
  await pressButton(page, 'Edit Waterproofs');
  await captureScreen(page, 'checklist-editing');
  await pressButton(page, 'Details of Confirm the cottage');
  await captureScreen(page, 'checklist-item');
  await pressButton(page, 'Done');
  await startItemDrag(page, 'Waterproofs', 'Clothes', 0.1);
  await captureScreen(page, 'checklist-drag');
});

test('checklist with eight levels', async ({ page, openApp }) => {
  const lines = DEEP_TEXTS.map((text, depth) => ' '.repeat(depth) + text);
  await openChecklist({ page, openApp }, { title: 'Moving day', lines: [...lines, '   Pans'] });
  await captureScreen(page, 'checklist-deep');
});

test('empty and new checklists', async ({ page, openApp }) => {
  await openChecklist({ page, openApp }, { lines: [] });
  await captureScreen(page, 'checklist-empty');
  await pressButton(page, 'Back');
  await startEntry(page, 'Checklist');
  await getTextbox(page, 'Title').fill('Market');
  await getTextbox(page, 'New items').fill('Fruit\n  Pears\n  Lemons\nRye bread');
  await pressButton(page, 'Add items');
  await captureScreen(page, 'checklist-editor');
});
