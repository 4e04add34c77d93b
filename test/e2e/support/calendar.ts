import { pressButton } from './actions';

/** A calendar event or time block in the planner. */
export function getPlannerItem(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Picks a file with the content `text` on the Calendars screen. */
export async function openCalendarFile(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Open calendar file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

/** Opens the event called `title`, selects each of `optionNames` and saves. */
export async function overrideEvent(page, title, ...optionNames) {
  await getPlannerItem(page, title).first().click();
  const dialog = page.getByRole('dialog', { name: title });
  for (const name of optionNames) await dialog.getByRole('radio', { name }).click();
  await pressButton(dialog, 'Save');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
}
