import { expect, test } from '../e2e/support/fixtures';

/** Saves screenshots/PROJECT/NAME.png once nothing is loading. */
export async function captureScreen(page, name) {
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  // Lets fades finish and images decode.
  await page.waitForTimeout(300);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
