import { updateLockSettings } from '@/core/lock/lockSettings';
import { savePasscode } from '@/core/lock/passcode';

import { getTextbox, pressButton } from './actions';

export const PASSCODE = '2468';
export const RECOVERY_CODE = 'ABCD-EFGH-2345-6789';

export async function seedPasscode(services, settings = {}) {
  await savePasscode(services, { passcode: PASSCODE, recoveryCode: RECOVERY_CODE });
  await services.database.write((writer) =>
    updateLockSettings(writer, { isLockOn: 0, ...settings }),
  );
}

export async function choosePasscode(page) {
  await getTextbox(page, 'New passcode').fill(PASSCODE);
  await getTextbox(page, 'Repeat the passcode').fill(PASSCODE);
  await pressButton(page, 'Continue');
  await pressButton(page, 'I have saved it');
}

export async function enterPasscode(page) {
  await getTextbox(page, 'Passcode').fill(PASSCODE);
  await page.keyboard.press('Enter');
}

/** A headless page never loses the focus by itself. */
export function leaveApp(page) {
  return page.evaluate(() => {
    document.hasFocus = () => false;
    window.dispatchEvent(new Event('blur'));
  });
}
