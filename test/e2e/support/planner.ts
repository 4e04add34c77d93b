/** The height of an hour in the time grid. */
export const HOUR_HEIGHT = 76;

const MOVE_STEP_COUNT = 8;

/** A block in the time grid, whose name is its title followed by its time. */
export function getTile(page, title) {
  return getTimeline(page).getByRole('button', { name: new RegExp(`^${title}, `) });
}

export function getTimeline(page) {
  return page.getByRole('region', { name: 'Timeline' });
}

/** The label that shows the new time during a drag. */
export function getDragLabel(page) {
  return getTimeline(page).getByRole('status');
}

const VIEW_TITLE_PATTERNS = { Month: /^\w+ \d{4}$/, Week: / – /, Day: /[a-z]{2} \d+ [A-Z]/ };

export async function selectView(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
  await page.getByRole('heading', { level: 1, name: VIEW_TITLE_PATTERNS[name] }).waitFor();
}

/** The centre of `locator`, once it has stopped moving. */
export async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger at `origin`. Playwright's own touch API can only tap. */
async function createTouch(page, origin) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = origin;
  return {
    press: () => sendTouch('touchStart', [position]),
    async moveBy(offsetX, offsetY, stepCount = MOVE_STEP_COUNT) {
      for (let step = 0; step < stepCount; step++) {
        position = { x: position.x + offsetX / stepCount, y: position.y + offsetY / stepCount };
        await sendTouch('touchMove', [position]);
      }
    },
    release: () => sendTouch('touchEnd', []),
  };
}

/** Begins a drag at `origin`: by a long press on a touch screen, and otherwise with the mouse. */
export async function startDrag(page, origin, { hasTouch = false } = {}) {
  if (hasTouch) {
    const touch = await createTouch(page, origin);
    await touch.press();
    await getDragLabel(page).waitFor();
    return touch;
  }
  const position = { ...origin };
  await page.mouse.move(position.x, position.y);
  await page.mouse.down();
  return {
    moveBy(offsetX, offsetY, steps = MOVE_STEP_COUNT) {
      position.x += offsetX;
      position.y += offsetY;
      return page.mouse.move(position.x, position.y, { steps });
    },
    release: () => page.mouse.up(),
  };
}

/** Sends the press and the first move together, so that a slow machine cannot make a long press. */
export async function flickTouch(page, origin, offset) {
  const touch = await createTouch(page, origin);
  await Promise.all([touch.press(), touch.moveBy(offset.x, offset.y, 4)]);
  await touch.release();
}
