import { setOverride } from '@/core/calendar/overrides';
import { recallIngredients, rememberIngredient } from '@/core/recipes/ingredientAnswers';
import { saveTag } from '@/core/tags/savedTags';

import { seedChecklists } from '../../dev/samples/checklists';
import { seedMeals } from '../../dev/samples/meals';
import { seedRecipes } from '../../dev/samples/recipes';
import { seedPasscode } from '../e2e/support/lock';
import { createMemoryFile } from '../fakes/fakeFiles';
import { addEntryWithFiles } from '../support/attachments';
import { createOccurrence } from '../support/calendars';
import { addEntry } from '../support/entries';
import { addSensitiveEntries } from '../support/sensitiveEntries';
import { deleteEntry, updateRow } from '../support/sync';
import { addRow, addTable, addWidget } from '../support/tables';

/** A small journal with a row in every journal table, a file, drafts, a deletion and a passcode. */
export async function seedEveryTable(services) {
  const ticket = createMemoryFile('Ticket.txt', 'Ferry, 9:40');
  const { entry } = await addEntryWithFiles(services, [ticket], { contentKind: 'journal' });
  await updateRow(services, 'entries', entry.id, { title: 'Café 港 שלום 🌅' });
  const checklist = await addEntry(services, { contentKind: 'checklist', title: 'Next steps' });
  await deleteEntry(services, (await addEntry(services, { title: 'Deleted' })).id);

  await services.database.write(async (writer) => {
    await seedChecklists(writer);
    await seedRecipes(writer);
    await seedMeals(writer);
    await setOverride(writer, { event: createOccurrence(), scope: 'series', mode: 'free' });
    await saveTag(writer, { label: '!birthday', day: '2027-03-14' });
    const [salt] = await recallIngredients(writer, ['Salt, to taste']);
    await rememberIngredient(writer, { ...salt, isSetAside: true });
    await writer.insertRows('guidedLinks', [
      { id: writer.generateId(), journalEntryId: entry.id, checklistEntryId: checklist.id },
    ]);
  });

  const table = await addTable(services);
  await addRow(services, table, { [table.fields[0].key]: '72.5' });
  await addWidget(services, table);
  await addSensitiveEntries(services, { isHidden: 1 });
  await seedPasscode(services);
}
