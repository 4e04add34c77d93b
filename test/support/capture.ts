import { listPendingCaptures } from '@/core/capture/captures';
import { getOrCreateLinkKey } from '@/core/capture/linkKey';
import { processInbox } from '@/core/capture/processInbox';

export async function processAllItems(services) {
  return processInbox(services, await services.captureInbox.listItems());
}

export function queueLink({ captureInbox, clock }, address) {
  captureInbox.addMessage({
    source: 'link',
    receivedAt: clock.now(),
    url: `daystrand://${address}`,
  });
}

export async function queueKeyedLink(services, address) {
  queueLink(services, `${address}&key=${await getOrCreateLinkKey(services)}`);
}

export function queueAssistantRequest({ captureInbox, clock }, action, parameters) {
  captureInbox.addMessage({ source: 'assistant', receivedAt: clock.now(), action, parameters });
}

export function queueShare({ captureInbox, clock }, { title = '', texts = [], files = [] }) {
  captureInbox.addMessage({ source: 'share', receivedAt: clock.now(), title, texts, files }, files);
}

export function readPendingCaptures({ database }) {
  return database.read(listPendingCaptures);
}

/** One column of a table, in order of insertion. */
export function selectColumn({ connection }, tableName, column) {
  return connection.prepare(`select ${column} from ${tableName} order by rowid`).pluck().all();
}

/** Adds "Weight", with a text field "Place" and a number field "Body weight". Returns its id. */
export async function addWeightTable({ database, generateId }) {
  const tableId = generateId();
  const fields = [
    { sortKey: 'a0', key: 'place', label: 'Place', type: 'text', unit: '' },
    { sortKey: 'a1', key: 'body_weight', label: 'Body weight', type: 'number', unit: 'kg' },
  ];
  await database.write(async (writer) => {
    await writer.insertRows('customTables', [{ id: tableId, name: 'Weight' }]);
    await writer.insertRows(
      'tableFields',
      fields.map((field) => ({ ...field, id: generateId(), tableId })),
    );
  });
  return tableId;
}
