import { captureScreen } from './capture';
import { getButton, getTextbox, pressButton, startEntry } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { installLanguageModel, startGuidedEntry } from '../e2e/support/languageModel';

const BODY = `## Where I stand

They want an answer by **Monday**. It is more money, but *much* more travel. #work/career

- Talk it over with @family
- Count the nights away`;

test('a guided decision', async ({ page, openApp }) => {
  await installLanguageModel(page, [
    'You put the money first, but stressed the travel. What would those nights away cost you?',
    null,
    '- Ask how many nights a month the role is really away\n- Talk it over on Saturday',
  ]);
  await openApp();
  await startGuidedEntry(page, 'Decision', BODY);
  await getTextbox(page, 'Your answer').waitFor();
  await captureScreen(page, 'guided-question');
  await getTextbox(page, 'Your answer').fill('Mostly the slow mornings');
  await pressButton(page, 'Next question');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'guided-failure');
  await pressButton(page, 'Finish');
  await getTextbox(page, 'Step 1').waitFor();
  await captureScreen(page, 'guided-steps');
  await pressButton(page, 'Finish');
  await getButton(page, 'More actions').waitFor();
  await captureScreen(page, 'guided-entry');
});

test('the download and the flows', async ({ page, openApp }) => {
  await installLanguageModel(page, ['What are you feeling right now?'], 'downloadable');
  await openApp();
  await startEntry(page, 'Journal');
  await pressButton(page, 'Guide me');
  await pressButton(page, 'Download');
  await captureScreen(page, 'guided-download');
  await page.evaluate(() => window.finishDownload());
  await captureScreen(page, 'guided-flows');
  await pressButton(page, 'Feeling');
  await captureScreen(page, 'guided-blank');
});

test('an unsupported device', async ({ page, openApp }) => {
  await installLanguageModel(page, [], 'unavailable');
  await openApp();
  await startEntry(page, 'Journal');
  await captureScreen(page, 'guided-unsupported');
});
