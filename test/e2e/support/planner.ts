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

/** Puts a finger down at `origin`. Playwright's own touch API can only tap. */
async function startTouch(page, origin) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const position = { ...origin };
  await sendTouch('touchStart', [position]);
  return {
    async moveBy(offsetX, offsetY) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        position.x += offsetX / MOVE_STEP_COUNT;
        position.y += offsetY / MOVE_STEP_COUNT;
        await sendTouch('touchMove', [position]);
      }
    },
    release: () => sendTouch('touchEnd', []),
  };
}

/** Begins a drag at `origin`: by a long press on a touch screen, and otherwise with the mouse. */
export async function startDrag(page, origin, { hasTouch = false } = {}) {
  if (hasTouch) {
    const touch = await startTouch(page, origin);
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

/** Moves a finger by `offset` without a pause. The browser times it, so it is never a long press. */
export async function flickTouch(page, origin, offset) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    ...origin,
    xDistance: offset.x ?? 0,
    yDistance: offset.y ?? 0,
    gestureSourceType: 'touch',
  });
}
