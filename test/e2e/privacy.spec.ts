import { addBlock, addEntry } from '../support/entries';
import {
  getCard,
  getTextbox,
  openCard,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  choosePasscode,
  enterPasscode,
  leaveApp,
  RECOVERY_CODE,
  seedPasscode,
} from './support/lock';

const getLockHeading = (page) => page.getByRole('heading', { name: 'Daystrand is locked' });

async function seedLockedJournal(services) {
  await seedPasscode(services, { isLockOn: 1 });
  return addEntry(services, { title: 'Diary' });
}

test('acceptance 4: a blurred entry is blurred until tapped @both', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Journal');
  await getTextbox(page, 'Title').fill('Confession');
  await page.getByRole('switch', { name: 'Blur' }).click();
  await pressButton(page, 'Save');
  await page.getByText('This entry is blurred.').waitFor();
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Blurred entry')).toBeVisible();
  expect(await page.content()).not.toContain('Confession');

  await openCard(page, 'Blurred entry');

  await expect(getCard(page, 'Confession')).toBeVisible();
});

test('blurring a block removes its title from the preloaded planner', async ({ page, openApp }) => {
  await openApp({
    seed: (services) => addBlock(services, { title: 'Therapy', start: '11:00', end: '12:00' }),
  });
  await page.getByTestId('timeGrid').getByText('Therapy').waitFor({ state: 'attached' });
  await openCard(page, 'Therapy');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Blur' }).click();
  await pressButton(page, 'Save');
  await page.getByText('This entry is blurred.').waitFor();

  await expect.poll(() => page.content()).not.toContain('Therapy');
});

test('a hidden draft says so, and opens with "Show hidden"', async ({ page, openApp }) => {
  await openApp({
    async seed(services) {
      await seedPasscode(services);
      await addEntry(services, { title: 'Diary' });
    },
  });
  await openCard(page, 'Diary');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Hide' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Show hidden' }).click();
  await enterPasscode(page);

  await expect(getTextbox(page, 'Title')).toHaveValue('Diary');
});

test('leaving the app blurs a revealed entry again, also on covered screens', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: (services) => addEntry(services, { title: 'Confession', isBlurred: 1 }) });
  await openCard(page, 'Blurred entry');
  await openCard(page, 'Confession');
  await leaveApp(page);

  await expect(page.getByText('This entry is blurred.')).toBeVisible();
  expect(await page.content()).not.toContain('Confession');
});

test('hiding the first entry sets up the passcode that shows it again', async ({
  page,
  openApp,
}) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Gift ideas');
  await page.getByRole('switch', { name: 'Hide' }).click();
  await choosePasscode(page);
  await pressButton(page, 'Save');
  await expect(page.getByText(/^Nothing yet/)).toBeVisible();

  await pressButton(page, 'Filter');
  await page.getByRole('switch', { name: 'Show hidden' }).click();
  await enterPasscode(page);

  await expect(page.getByText('Gift ideas')).toBeVisible();
});

test('acceptance 12: with the lock on, the lock screen comes before any content @both', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: (services) => addEntry(services, { title: 'Diary' }) });
  await openSection(page, 'Settings');
  await page.getByRole('switch', { name: 'Lock', exact: true }).click();
  await choosePasscode(page);
  await expect(page.getByRole('switch', { name: 'Lock', exact: true })).toBeChecked();

  await page.goto('/');

  await expect(getLockHeading(page)).toBeVisible();
  expect(await page.content()).not.toContain('Diary');
  await enterPasscode(page);
  await expect(getCard(page, 'Diary')).toBeVisible();
});

test('leaving locks the app and keeps the draft', async ({ page, openApp }) => {
  await openApp({ seed: seedLockedJournal, path: (entry) => `/entry/${entry.id}/edit` });
  await enterPasscode(page);
  await getTextbox(page, 'Title').fill('Dear diary');
  await leaveApp(page);
  await expect(getLockHeading(page)).toBeVisible();
  await enterPasscode(page);
  await saveEntry(page);

  await expect(page.getByRole('heading', { name: 'Dear diary' })).toBeVisible();
});

test('a window opened beside an unlocked one needs no passcode @desktop', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ seed: seedLockedJournal });
  await enterPasscode(page);
  await expect(getCard(page, 'Diary')).toBeVisible();

  const otherPage = await context.newPage();
  await otherPage.goto('/');

  await expect(getCard(otherPage, 'Diary')).toBeVisible();
});

test('the recovery code replaces a forgotten passcode', async ({ page, openApp }) => {
  await openApp({ seed: seedLockedJournal });
  await pressButton(page, 'Forgot the passcode?');
  await getTextbox(page, 'Recovery code').fill(RECOVERY_CODE);
  await pressButton(page, 'Continue');
  await choosePasscode(page);

  await expect(getCard(page, 'Diary')).toBeVisible();
});

test('an enrolled platform authenticator unlocks @desktop', async ({ page, context, openApp }) => {
  const session = await context.newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openApp({ seed: seedLockedJournal, path: '/settings' });
  await enterPasscode(page);
  const biometricsSwitch = page.getByRole('switch', { name: 'Unlock with biometrics' });
  await biometricsSwitch.click();
  await enterPasscode(page);
  await expect(biometricsSwitch).toBeChecked();

  await page.goto('/');
  await pressButton(page, 'Use biometrics');

  await expect(getCard(page, 'Diary')).toBeVisible();
});
