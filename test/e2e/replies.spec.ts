import { addReply } from '@/core/replies/replies';

import { addEntry } from '../support/entries';
import { getTextbox, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const getReplies = (page) => page.getByRole('list', { name: 'Replies' }).getByRole('listitem');

test.beforeEach(async ({ openApp }) => {
  async function seed(services) {
    const { id: entryId } = await addEntry(services, { body: 'A long entry\n'.repeat(80) });
    for (const body of ['First', 'Second']) {
      await services.database.write((writer) => addReply(writer, { entryId, body }));
    }
    return entryId;
  }
  await openApp({ seed, path: (entryId) => `/entry/${entryId}` });
});

test('an unsent reply to a reply can be sent after a reload', async ({ page }) => {
  await getTextbox(page, 'Write a reply').fill('Answer');
  await pressButton(getReplies(page).first(), 'Reply to this');
  await page.getByText('Replying to: First').waitFor();
  await page.reload();
  await pressButton(page, 'Send reply');

  await expect(getReplies(page)).toContainText(['First', 'Answer', 'Second']);
  await expect(getTextbox(page, 'Write a reply')).toHaveValue('');
});

test('a sent reply scrolls into view', async ({ page }) => {
  await getTextbox(page, 'Write a reply').fill('Third');
  await page.keyboard.press('ControlOrMeta+Enter');

  await expect(getReplies(page).filter({ hasText: 'Third' })).toBeInViewport();
});

test('deleting a reply can be undone', async ({ page }) => {
  await pressButton(getReplies(page).first(), 'Reply actions');
  await pressButton(page, 'Delete reply');
  await expect(getReplies(page)).toHaveCount(1);

  await pressButton(page, 'Undo');
  await expect(getReplies(page)).toContainText(['First', 'Second']);
});
