import { seedPlanner } from './planner';
import { seedCalendar } from './calendar';
import { seedAttachments } from './attachments';
import { seedRecipes } from './recipes';
import { seedChecklists } from './checklists';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import type { Services } from '@/core/services/services';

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
  });
  await seedAttachments(services);
}
