import { deleteTemplate } from '@/core/templates/saveTemplate';

import { captureScreen } from './capture';
import { openCard, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getTile } from '../e2e/support/planner';
import { addBlock } from '../support/entries';
import { buildQuickDish } from '../support/meals';
import {
  addRoutine,
  addTemplate,
  buildDocument,
  buildMeal,
  buildWeightRow,
} from '../support/routines';

async function seedOtherKinds(services) {
  const { row } = await buildWeightRow(services, 'Scales');
  await addRoutine(services, { name: 'Weigh-in', time: '07:00' }, row);
  await addTemplate(
    services,
    buildMeal(services, [buildQuickDish('Porridge', 380)]),
    'Usual breakfast',
  );
  await addTemplate(services, buildDocument(services, { isBlurred: 1 }));
  const { templateId } = await addRoutine(services, { time: '22:00' });
  await services.database.write((writer) => deleteTemplate(writer, templateId));
}

test('no routines', async ({ page, openApp }) => {
  await openApp({ path: '/routines?tab=templates' });
  await captureScreen(page, 'templates-empty');
  await page.getByRole('tablist', { name: 'List' }).getByRole('tab', { name: 'Routines' }).click();
  await captureScreen(page, 'routines-empty');
  await pressButton(page, 'New routine');
  await pressButton(page, 'Save');
  await captureScreen(page, 'routine-new');
});

test('routines', async ({ page, openApp }) => {
  await openApp({ path: '/routines', withSamples: true, seed: seedOtherKinds });
  await captureScreen(page, 'routines');
  for (const [name, suffix] of [
    ['Climbing', 'weekly'],
    ['Weigh-in', 'row'],
    ['Deleted template', 'stopped'],
  ]) {
    await openCard(page, name);
    await captureScreen(page, `routine-${suffix}`);
    await pressButton(page, 'Back');
  }
  await openCard(page, 'Month end');
  await page.getByRole('button', { name: 'Day of the month' }).click();
  await captureScreen(page, 'routine-month-day');
});

test('templates', async ({ page, openApp }) => {
  await openApp({ path: '/routines?tab=templates', withSamples: true, seed: seedOtherKinds });
  await captureScreen(page, 'templates');
  for (const [name, suffix] of [
    ['Overnight bag', 'checklist'],
    ['Usual breakfast', 'meal'],
    ['Weigh-in', 'row'],
    ['Climbing', 'block'],
  ]) {
    await openCard(page, name);
    await captureScreen(page, `template-${suffix}`);
    await pressButton(page, 'Edit');
    await captureScreen(page, `template-editor-${suffix}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
  await page.goto('/templates/use');
  await page.getByRole('article', { name: 'Climbing' }).waitFor();
  await captureScreen(page, 'template-picker');
});

test('coming runs in the planner', async ({ page, openApp }) => {
  async function seed(services) {
    await addBlock(services, { title: 'Dentist', start: '14:30', end: '15:30' });
    await addBlock(services, { title: 'Lunch', start: '12:00', end: '13:00' });
    for (const [title, time] of [
      ['Focus hour', '14:00'],
      ['Walk', '16:00'],
    ]) {
      await addRoutine(
        services,
        { time },
        buildDocument(services, { title, startAt: services.clock.now() }),
      );
    }
  }
  await openApp({ path: '/planner', seed });
  await getTile(page, 'Walk').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-planner');
});
