import { expect } from './fixtures';

const MAX_TAB_COUNT = 40;

/** Presses `key` until `locator` has focus. */
export async function tabTo(locator, key = 'Tab') {
  await locator.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press(key);
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of ${key}.`);
}

export async function activateByKeyboard(locator) {
  await tabTo(locator);
  await locator.page().keyboard.press('Enter');
}

export function expectFocusInScreen(page) {
  const readIsFocusInScreen = () =>
    page.evaluate(() => document.activeElement.matches('main :not([aria-hidden="true"] *)'));
  return expect.poll(readIsFocusInScreen).toBe(true);
}
