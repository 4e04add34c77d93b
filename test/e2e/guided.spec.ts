import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  pressButton,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getGuide, installLanguageModel, startGuidedEntry } from './support/languageModel';

const getAnswer = (page) => getTextbox(page, 'Your answer');
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });

test('acceptance 9: on an unsupported device, Guide me is disabled and says why @both', async ({
  page,
  openApp,
}) => {
  await installLanguageModel(page, [], 'unavailable');
  await openApp();
  await startEntry(page, 'Journal');

  await expect(page.getByText('Guided journaling needs a device with on-device AI')).toBeVisible();
  await expect(getButton(page, 'Guide me')).toBeDisabled();
});

test('acceptance 10: a Decision flow saves a journal entry and a linked checklist @both', async ({
  page,
  openApp,
}) => {
  await installLanguageModel(page, [
    'What draws you to it?',
    'What would it cost?',
    '- Ask about travel\n- Count the nights',
  ]);
  await openApp();
  await startGuidedEntry(page, 'Decision');
  await getAnswer(page).fill('More money.');
  await pressButton(page, 'Next question');
  await expect(getGuide(page)).toContainText('What would it cost?');
  expect(await page.evaluate(() => window.modelInputs[1])).toContain('More money.');
  await pressButton(page, 'Finish');
  await getTextbox(page, 'Step 2').fill('Talk to Anna');
  await pressButton(page, 'Finish');

  await page.getByRole('link', { name: 'Next steps' }).click();
  await expect(getHeading(page, 'Next steps: The new role')).toBeVisible();
  await page.getByRole('link', { name: 'your journal entry' }).click();
  await expect(getHeading(page, 'The new role')).toBeVisible();
  await page.goto('/');
  await expect(getCard(page, 'The new role')).toContainText('More money.');
  await expect(getCard(page, 'Next steps: The new role')).toContainText('Talk to Anna');
});

test('only skipping uses up one of the six questions', async ({ page, openApp }) => {
  const questions = Array.from({ length: 7 }, (_, index) => `What about part ${index}?`);
  await installLanguageModel(page, questions);
  await openApp();
  await startGuidedEntry(page, 'Feeling');
  await pressButton(page, 'Ask another');

  for (let number = 1; number <= 6; number++) {
    await expect(getGuide(page)).toContainText(questions[number]);
    await expect(getGuide(page)).toContainText(`Question ${number} of 6`);
    if (number < 6) await pressButton(page, 'Skip');
  }
  await expect(getButton(page, 'Skip')).toHaveCount(0);
});

test('an interrupted session resumes at its question', async ({ page, openApp }) => {
  await installLanguageModel(page, ['What is it?', 'What set it off?']);
  await openApp();
  await startGuidedEntry(page, 'Feeling');
  await pressButton(page, 'Skip');
  await expect(getGuide(page)).toContainText('Question 2 of 6');
  await expect(getAnswer(page)).toBeFocused();
  await page.keyboard.type('The call');
  await page.reload();

  await expect(getGuide(page)).toContainText('What set it off?');
  await expect(getAnswer(page)).toHaveText('The call');
});

test('after a refusal and a malformed response, Finish saves every word', async ({
  page,
  openApp,
}) => {
  await installLanguageModel(page, ['What is it?', null, 'No question here.']);
  await openApp();
  await startGuidedEntry(page, 'Feeling');
  await getAnswer(page).fill('Dread, mostly.');
  await pressButton(page, 'Next question');
  await pressButton(page, 'Try again');
  await expect(getGuide(page)).toContainText('could not respond');
  await pressButton(page, 'Finish');

  await expect(getHeading(page, 'The new role')).toBeVisible();
  await expect(getVisibleText(page, 'Dread, mostly.')).toBeVisible();
});

test('the model is downloaded only after asking, with progress', async ({ page, openApp }) => {
  await installLanguageModel(page, [], 'downloadable');
  await openApp();
  await startEntry(page, 'Journal');
  await pressButton(page, 'Guide me');
  await getButton(page, 'Download').waitFor();
  expect(await page.evaluate(() => window.downloadCount)).toBe(0);

  await pressButton(page, 'Download');
  await expect(page.getByText('Downloading: 40%')).toBeVisible();
  await page.evaluate(() => window.finishDownload());
  await expect(getButton(page, 'Overwhelm')).toBeVisible();
});

test('a new journal entry starts in its body', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Journal');

  await expect(getTextbox(page, 'Body')).toBeFocused();
});
