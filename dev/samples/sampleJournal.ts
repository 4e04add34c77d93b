import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import type { Services } from '@/core/services/services';

import { seedAttachments } from './attachments';
import { seedCalendar } from './calendar';
import { seedChecklists } from './checklists';
import { seedMeals } from './meals';
import { seedPlanner } from './planner';
import { seedRecipes } from './recipes';
import { seedRoutines } from './routines';
import { seedOlderEntries } from './search';
import { seedTables } from './tables';
import { seedWriting } from './writing';

/** Fills an empty journal with sample data, dated relative to today. */
export async function seedSampleJournal(services: Services): Promise<void> {
  const existingEntry = await services.database.read((reader) =>
    selectEntriesIncludingPrivate(reader).select('entry.id').limit(1).executeTakeFirst(),
  );
  if (existingEntry) return;

  await services.database.write(async (writer) => {
    await seedWriting(writer);
    await seedChecklists(writer);
    await seedRecipes(writer);
    await seedCalendar(writer);
    await seedPlanner(writer);
    await seedMeals(writer);
    await seedTables(writer);
    await seedOlderEntries(writer);
    await seedRoutines(writer);
  });
  await seedAttachments(services);
}
