import { getButton } from './actions';
import { addChecklist } from '../../support/checklists';

export function getItemList(page) {
  return page.getByRole('region', { name: 'Items', exact: true });
}

export function getItemCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true });
}

/** Opens the app on a new checklist with the given `addChecklist` values. */
export async function openChecklist({ page, openApp }, values) {
  await openApp({
    seed: (services) => addChecklist(services, values),
    path: (entry) => `/entry/${entry.id}`,
  });
  await getItemList(page).waitFor();
}

/** The mounted rows from top to bottom: two spaces a level, and `[x]` on completed items. */
export function readLines(page) {
  return getItemList(page)
    .getByRole('group')
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => {
          const [, text, level] = /^(.*), level (\d+)$/.exec(row.ariaLabel);
          const checkbox = row.querySelector('[aria-checked="true"]') ? '[x] ' : '';
          return '  '.repeat(level - 1) + checkbox + text;
        }),
    );
}

/** A point on the handle of an item. `heightRatio` is 0 at the row's top and 1 at its bottom. */
export async function getHandlePoint(page, name, heightRatio = 0.5) {
  const box = await getButton(getItemList(page), `Details of ${name}`).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height * heightRatio };
}

/** Drags by touch where the page has it, and otherwise by mouse. Returns the function that drops. */
export async function startDrag(page, start, end) {
  const stepCount = 10;
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: stepCount });
    return () => page.mouse.up();
  }

  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= stepCount; step++) {
    const interpolateAxis = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / stepCount;
    await sendTouch('touchMove', [{ x: interpolateAxis('x'), y: interpolateAxis('y') }]);
  }
  return () => sendTouch('touchEnd', []);
}

/** Starts dragging the item `name` to a point on the row of `targetName`. */
export async function startItemDrag(page, name, targetName, heightRatio = 0.5) {
  const start = await getHandlePoint(page, name);
  return startDrag(page, start, await getHandlePoint(page, targetName, heightRatio));
}
