import { openBackup } from '@/core/backup/openBackup';
import { UserError } from '@/core/errors/userError';
import { getFeedPage } from '@/core/feed/feedPage';
import { parseBlocks } from '@/core/markdown/blocks';

import { createTestServices } from '../../fakes/testServices';
import { selectColumn } from '../../support/capture';
import { saveBackupFile, saveExportFile } from '../../support/transfer';

/** Whatever a reader accepts must not break the feed, an export or a later restore. */
async function assertJournalIsUsable(services) {
  await services.database.read((reader) =>
    getFeedPage(reader, { filter: {}, newerLimit: 3 }, null),
  );
  for (const body of selectColumn(services, 'entries', 'body')) parseBlocks(body);
  await saveExportFile(services);
  await openBackup(services, await saveBackupFile(services));
}

/** Reads `input` into an empty journal. Returns "accepted" or "refused", and throws on any fault. */
export async function checkInput({ readInput }, input) {
  const services = await createTestServices();
  try {
    const outcome = await readInput(services, input).then(
      () => 'accepted',
      (error) => (error instanceof UserError ? 'refused' : Promise.reject(error)),
    );
    const hasRows = services.connection.prepare('select 1 from rowVersions').get();
    if (hasRows) await assertJournalIsUsable(services);
    return outcome;
  } finally {
    services.connection.close();
  }
}

function describeDifference(sample, input) {
  let index = 0;
  while (index < input.length && input[index] === sample[index]) index++;
  return JSON.stringify(String(input.slice(Math.max(0, index - 40), index + 40)));
}

/** Describes each fault that `caseCount` inputs from `createInput(sample)` cause in `reader`. */
export async function findFaults(reader, { caseCount, createInput, cpuLimitMs = Infinity }) {
  const sample = await reader.createSample();
  const faults = [];
  for (let caseIndex = 0; caseIndex < caseCount; caseIndex++) {
    const input = createInput(sample);
    const addFault = (text) =>
      faults.push(`Case ${caseIndex}, near ${describeDifference(sample, input)}: ${text}`);

    const startUsage = process.cpuUsage();
    await checkInput(reader, input).catch((error) => addFault((error.cause ?? error).stack));
    const cpuMs = Math.round(process.cpuUsage(startUsage).user / 1000);
    if (cpuMs > cpuLimitMs) addFault(`took ${cpuMs} ms of processor time`);
  }
  return faults;
}
