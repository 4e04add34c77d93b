import { captureScreen } from './capture';
import { getButton, pressButton } from '../e2e/support/actions';
import { shareToApp } from '../e2e/support/capture';
import { test } from '../e2e/support/fixtures';

test('automation links', async ({ page, openApp }) => {
  await openApp({ path: '/settings/automations', withSamples: true });
  await page.getByText('Add to a checklist').waitFor();
  await captureScreen(page, 'automations');
});

test('requests that need an answer', async ({ page, openApp }) => {
  await openApp({ path: '/add/items#checklist=Camping&text=Tent pegs&text=Gas for the stove' });
  await page.getByText('Add to “Camping”?').waitFor();
  await captureScreen(page, 'automation-confirm');
  await pressButton(page.getByRole('dialog'), 'Add');
  await getButton(page, 'Keep as note').waitFor();
  await captureScreen(page, 'automation-failed');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('shared link', async ({ page, openApp }) => {
    await openApp();
    await shareToApp(page, { title: 'Red lentil soup', url: 'https://recipes.example/soup' });
    await getButton(page, 'Import as recipe').waitFor();
    await captureScreen(page, 'shared-link');
  });
});
