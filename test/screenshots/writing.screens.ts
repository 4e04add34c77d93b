import { captureScreen } from './capture';
import { RIDGE_ENTRY_ID, ROLE_ENTRY_ID } from '../../dev/samples/writing';
import { getButton, getTextbox, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

test('rendered and live Markdown', async ({ page, openApp }) => {
  await openApp({ withSamples: true, path: `/entry/${ROLE_ENTRY_ID}` });
  await page.getByRole('table').waitFor();
  await captureScreen(page, 'writing-rendered');
  await pressButton(page, 'Edit');
  await getTextbox(page, 'Body').getByText('Where I stand').click();
  await page.keyboard.press('End');
  await captureScreen(page, 'writing-editor');
  await page.keyboard.type('\n#');
  await page.getByRole('listbox').waitFor();
  await captureScreen(page, 'writing-completion');
  await page.keyboard.press('Backspace');
  await pressButton(page, 'More formats');
  await captureScreen(page, 'writing-formats');
  await page.getByRole('button', { name: 'Tags:' }).click();
  await captureScreen(page, 'writing-tags');
});

test('replies and a tag filter', async ({ page, openApp }) => {
  await openApp({ withSamples: true, path: `/entry/${RIDGE_ENTRY_ID}` });
  await getButton(page, 'Reply to this').first().waitFor();
  await captureScreen(page, 'writing-replies');
  await getButton(page, 'Reply to this').first().click();
  await getTextbox(page, 'Write a reply').fill('And the small stove, if it is as cold as today.');
  await page.getByText('Replying to').waitFor();
  await captureScreen(page, 'writing-replying');
  await pressButton(page.getByRole('group', { name: 'Tags' }), '@family');
  await pressButton(page.getByRole('region', { name: 'Feed' }), '!cabin-weekend');
  await captureScreen(page, 'writing-tag-filter');
});
