import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ROUTES, SECTIONS } from '@/app/navigation/routes';
import { updateLockSettings } from '@/core/lock/lockSettings';
import { unlockViewer } from '@/stores/viewer';

import { seedSampleJournal } from '../../dev/samples/sampleJournal';
import { TEST_DAY } from '../fakes/fakeClock';
import { createTestServices } from '../fakes/testServices';
import { addSensitiveEntries, MARKER } from '../support/sensitiveEntries';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from './support/renderApp';

const PATH_PATTERNS = [
  ...Object.values({ ...SECTIONS, ...ROUTES }).map((route) => route.path),
  'more',
];

/** The screens that have another layout on a tablet. */
const WIDE_PATH_PATTERNS = ['Feed', 'Planner', 'Meals', 'Track', 'Tags', 'Table'].map(
  (name) => ({ ...SECTIONS, ...ROUTES })[name].path,
);

let services, parameterValues;
beforeAll(async () => {
  services = await createTestServices();
  await seedSampleJournal(services);
  const hiddenEntry = await addSensitiveEntries(services, { isHidden: 1 });
  const blurredEntry = await addSensitiveEntries(services, { isBlurred: 1 });
  const selectIds = (sql) => services.connection.prepare(sql).pluck().all();
  const selectFirstId = (tableName) => selectIds(`select id from ${tableName} limit 1`);
  parameterValues = {
    day: [TEST_DAY],
    kind: ['note'],
    entryId: [hiddenEntry.id, blurredEntry.id],
    foodId: selectFirstId('foods'),
    recipeId: selectFirstId('recipes'),
    tab: ['dashboard', 'tables'],
    tableId: services.connection
      .prepare('select tableId from entries where tableId is not null and (isHidden or isBlurred)')
      .pluck()
      .all(),
    routineId: selectIds(
      'select routines.id from routines join templates on templates.id = templateId group by isHidden, isBlurred',
    ),
    templateId: selectIds('select id from templates group by isHidden, isBlurred'),
    view: ['day', 'week', 'month'],
  };
});

/** Every address that `pattern` gives with `parameterValues`. */
function expandPath(pattern) {
  const [placeholder, name] = /:(\w+)\??/.exec(pattern) ?? [];
  if (!placeholder) return [pattern];
  if (!parameterValues[name]?.length) throw new Error(`parameterValues.${name} is empty.`);
  return parameterValues[name].flatMap((value) => expandPath(pattern.replace(placeholder, value)));
}

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/** Returns every text and string prop of the screen at `path`, covered screens included. */
async function renderToText(path, window = PHONE_WINDOW) {
  renderApp(services, { path, window });
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ 'aria-busy': true })).toHaveLength(0));
  // Grids and charts draw nothing until they are measured.
  for (const element of listHostElements().filter(({ props }) => props.onLayout)) {
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, ...window } },
      persist: jest.fn(),
    });
  }
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
  const values = listHostElements().flatMap((element) => [
    ...Object.values(element.props),
    ...element.children,
  ]);
  screen.unmount();
  return values.filter((value) => typeof value === 'string').join('\n');
}

test.each([
  ...PATH_PATTERNS.map((pattern) => [pattern, 'phone', PHONE_WINDOW]),
  ...WIDE_PATH_PATTERNS.map((pattern) => [pattern, 'tablet', TABLET_WINDOW]),
])('/%s renders on a %s without any hidden or blurred text', async (pattern, _, window) => {
  for (const path of expandPath(pattern)) {
    const text = await renderToText(path, window);

    expect(text).not.toContain('This could not be shown');
    expect(text.toLowerCase()).not.toContain(MARKER);
  }
});

test('the same check finds the marker once hidden entries are shown', async () => {
  await services.database.write((writer) => updateLockSettings(writer, { showsHidden: 1 }));
  unlockViewer({ canSeeHidden: true });

  expect(await renderToText(`planner/day/${TEST_DAY}`)).toContain(MARKER);
});
