import { removeUnusedFiles } from '@/core/attachments/fileCleanup';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { saveTable } from '@/core/tables/saveTable';
import { addDocumentTag } from '@/core/tags/documentTags';
import { deleteTemplate, renameTemplate, saveTemplate } from '@/core/templates/saveTemplate';
import { getTemplateEdit } from '@/core/templates/templateEdit';
import { listTemplates } from '@/core/templates/templates';
import { HOUR_MS } from '@/core/time/clock';
import { toInstant } from '@/core/time/days';
import { addToLocalTime, getDurationUntil } from '@/core/time/localTimes';

import { TEST_DAY, TEST_TIME } from '../../fakes/fakeClock';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { addTemplate, buildChecklist, buildDocument, buildWeightRow } from '../../support/routines';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function readTemplates(viewer = undefined) {
  return services.database.read((reader) => listTemplates(reader), { viewer });
}

function updateTemplateRow(templateId, values) {
  return services.database.write((writer) => writer.updateRows('templates', [templateId], values));
}

/** The document that the editor opens for a new entry from the template. */
async function openTemplate(templateId, day = TEST_DAY) {
  const request = { entryId: services.generateId(), templateId, day };
  const { edit } = await services.database.read((reader) => getTemplateEdit(reader, request), {
    viewer: UNRESTRICTED_VIEWER,
  });
  return edit.document;
}

async function copyThroughTemplate(document, day = TEST_DAY) {
  return openTemplate(await addTemplate(services, document), day);
}

describe('an entry from a template', () => {
  test('has unticked items', async () => {
    const copy = await copyThroughTemplate(buildChecklist(services, 'Socks', { completedAt: 1 }));

    expect(copy.checklistItems).toMatchObject([{ text: 'Socks', completedAt: null }]);
  });

  test('has unticked tasks in its text, and unchanged code', async () => {
    const body = '- [x] Warm up\n\n`[x]` and [x] stay';
    const copy = await copyThroughTemplate(buildDocument(services, { body }));

    expect(copy.entry.body).toBe('- [ ] Warm up\n\n`[x]` and [x] stay');
  });

  test('keeps the nesting of its items under new ids', async () => {
    const source = buildChecklist(services, 'Clothes\n  Socks');
    const [parent, child] = (await copyThroughTemplate(source)).checklistItems;

    expect(child.parentItemId).toBe(parent.id);
    expect(parent.id).not.toBe(source.checklistItems[0].id);
  });

  test('has due dates as far from its day as they were from the original day', async () => {
    const source = buildChecklist(services, 'Socks', { dueDay: '2027-01-09' });
    const copy = await copyThroughTemplate(source, '2027-02-27');

    expect(copy.checklistItems[0].dueDay).toBe('2027-03-01');
  });

  test('keeps the times of a block on the new day', async () => {
    const values = { startAt: toInstant('2026-12-24', '23:00'), durationMs: 2 * HOUR_MS };
    const copy = await copyThroughTemplate(buildDocument(services, values), '2027-07-01');

    expect(copy.entry).toMatchObject({ ...values, startAt: toInstant('2027-07-01', '23:00') });
  });

  test('is dated when it is written if it is a note', async () => {
    const source = buildDocument(services, { day: '2020-05-05', time: '06:00' });

    expect((await copyThroughTemplate(source)).entry).toMatchObject({
      day: TEST_DAY,
      time: TEST_TIME,
    });
  });

  test('keeps its tags', async () => {
    const copy = await copyThroughTemplate(
      addDocumentTag(buildDocument(services), '#health', 'chip'),
    );

    expect(copy.entryTags).toMatchObject([{ label: '#health', entryId: copy.entry.id }]);
  });

  test.each(['isBlurred', 'isHidden'])('keeps %s', async (flag) => {
    const copy = await copyThroughTemplate(buildDocument(services, { [flag]: 1 }));

    expect(copy.entry[flag]).toBe(1);
  });

  test.each([
    ['number', [{ value: 72 }]],
    ['text', [{ value: '72' }]],
    ['date', []],
  ])('keeps only a value that fits a field that is now a %s', async (type, expectedCells) => {
    const { table, row } = await buildWeightRow(services);
    const templateId = await addTemplate(services, row);
    const fields = [{ ...table.fields[0], type }];
    await services.database.write((writer) => saveTable(writer, { table: { ...table, fields } }));

    expect((await openTemplate(templateId)).cells).toMatchObject(expectedCells);
  });
});

describe('the file of a template', () => {
  let document, templateId;
  beforeEach(async () => {
    document = await addEntryWithFiles(services, [createMemoryFile('map.pdf', 'route')]);
    templateId = await addTemplate(services, document);
    await services.database.write((writer) => deleteEntries(writer, [document.entry.id]));
    await removeUnusedFiles(services);
  });

  async function listFilesAfter(write) {
    await services.database.write(write);
    await removeUnusedFiles(services);
    return services.fileStore.listFileIds();
  }

  test('outlives the entry that it came from', async () => {
    const [attachment] = (await openTemplate(templateId)).attachments;

    expect(await services.fileStore.hasFile(attachment.fileId)).toBe(true);
  });

  test('is removed with the template', async () => {
    expect(await listFilesAfter((writer) => deleteTemplate(writer, templateId))).toEqual([]);
  });

  test('is removed when an edit detaches it', async () => {
    const input = { id: templateId, name: 'Route', document: { ...document, attachments: [] } };

    expect(await listFilesAfter((writer) => saveTemplate(writer, input))).toEqual([]);
  });
});

describe('the list of templates', () => {
  test('leaves out a hidden one', async () => {
    await addTemplate(services, buildDocument(services, { isHidden: 1 }));

    expect(await readTemplates()).toEqual([]);
  });

  test('has only the id of a blurred one', async () => {
    const id = await addTemplate(services, buildDocument(services, { isBlurred: 1 }));

    expect(await readTemplates()).toEqual([{ status: 'blurred', id }]);
  });

  test.each(['{', 'null', '{"entry":{}}', '{"attachments":["x",null]}', '{"attachments":"x"}'])(
    'marks the document %s as unreadable, and finds no file in it',
    async (json) => {
      const id = await addTemplate(services, buildDocument(services));
      await updateTemplateRow(id, { document: json });

      expect(await readTemplates()).toEqual([{ status: 'unreadable', id, name: 'Stretch' }]);
      expect(services.connection.prepare('select * from templateFiles').all()).toEqual([]);
    },
  );
});

test('a template that another device hid makes hidden entries, whatever its document says', async () => {
  const templateId = await addTemplate(services, buildDocument(services));
  await updateTemplateRow(templateId, { isHidden: 1 });

  expect((await openTemplate(templateId)).entry.isHidden).toBe(1);
});

test('a template with a day that does not exist is unreadable', async () => {
  const id = await addTemplate(services, buildDocument(services));
  await updateTemplateRow(id, {
    document: JSON.stringify(buildDocument(services, { day: '2027-02-30' })),
  });

  expect(await readTemplates()).toMatchObject([{ status: 'unreadable' }]);
});

test('a template needs a name', async () => {
  await expect(addTemplate(services, buildDocument(services), ' ')).rejects.toMatchObject({
    field: 'name',
  });
});

test.each([
  ['Stretch', 'Yoga'],
  ['Mornings', 'Stretch'],
])('renaming the template %s to Yoga gives entries the title %s', (name, expectedTitle) => {
  const input = { id: 'template', name, document: buildDocument(services) };

  expect(renameTemplate(input, 'Yoga').document.entry.title).toBe(expectedTitle);
});

test('an end time before the start time is on the next day', () => {
  expect(getDurationUntil('23:00', '01:00')).toBe(2 * HOUR_MS);
  expect(addToLocalTime('23:00', 2 * HOUR_MS)).toBe('01:00');
});
