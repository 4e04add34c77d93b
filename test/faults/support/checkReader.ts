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

/** Reads `input` into an empty journal. `outcome` is "accepted" or "refused". Throws on a fault. */
export async function checkInput({ readInput }, input) {
  const services = await createTestServices();
  try {
    const outcome = await readInput(services, input).then(
      () => 'accepted',
      (error) => (error instanceof UserError ? 'refused' : Promise.reject(error)),
    );
    const rowCount = services.connection.prepare('select count(*) from rowVersions').pluck().get();
    if (rowCount > 0) await assertJournalIsUsable(services);
    return { outcome, rowCount };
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
export async function findFaults(
  reader,
  { caseCount, createInput, getCpuLimitMs = () => Infinity },
) {
  const sample = await reader.createSample();
  const faults = [];
  for (let caseIndex = 0; caseIndex < caseCount; caseIndex++) {
    const input = createInput(sample);
    const addFault = (text) =>
      faults.push(`Case ${caseIndex}, near ${describeDifference(sample, input)}: ${text}`);

    const startUsage = process.cpuUsage();
    try {
      const { rowCount } = await checkInput(reader, input);
      const cpuMs = Math.round(process.cpuUsage(startUsage).user / 1000);
      if (cpuMs > getCpuLimitMs(rowCount)) addFault(`took ${cpuMs} ms of processor time`);
    } catch (error) {
      addFault((error.cause ?? error).stack);
    }
  }
  return faults;
}
