import fc from 'fast-check';

import { formatCaptureLink, isCaptureLink, parseCaptureLink } from '@/core/capture/captureLink';
import { closeCapture } from '@/core/capture/captures';
import { getOrCreateLinkKey, replaceLinkKey } from '@/core/capture/linkKey';
import { MAX_LINK_LENGTH, MAX_PENDING_COUNT } from '@/core/capture/processInbox';
import { resolveCapture, toNoteRequest } from '@/core/capture/resolveCapture';

import { createTestServices } from '../../fakes/testServices';
import {
  processAllItems,
  queueKeyedLink,
  queueLink,
  readPendingCaptures,
  selectColumn,
} from '../../support/capture';
import { PROPERTY_OPTIONS } from '../../support/properties';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const listBodies = () => selectColumn(services, 'entries', 'body');

async function receivePendingLink(address) {
  queueLink(services, address);
  await processAllItems(services);
  const [capture] = await readPendingCaptures(services);
  return capture;
}

function confirmCapture({ id, receivedAt, request }) {
  const resolution = { captureId: id, receivedAt, request, decimalSeparator: '.' };
  return resolveCapture(services.database, resolution);
}

describe('parsing', () => {
  test.each(['daystrand://', 'https://journal.example/'])('any text survives %s', (prefix) => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, title) => {
        const request = { action: 'entry', parameters: { title, text } };

        expect(parseCaptureLink(formatCaptureLink(prefix, request, 'k'))).toEqual({
          request,
          key: 'k',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['DAYSTRAND://Add/Entry/?TEXT=Buy%20milk', 'Buy milk'],
    ['daystrand://add/entry?text=Buy+milk&', 'Buy milk'],
    ['daystrand://add/entry?text=Milk #errands&key=k', 'Milk #errands'],
    ['daystrand://add/entry?text=Salt & pepper&key=k', 'Salt & pepper'],
    ['daystrand://add/entry?text=50% done?', '50% done?'],
    ['daystrand://add/entry?text=Milk&text=Eggs', 'Milk\nEggs'],
  ])('%s has the text %j', (url, text) => {
    expect(parseCaptureLink(url).request).toEqual({ action: 'entry', parameters: { text } });
  });

  test.each([
    'daystrand://entry/1',
    'daystrand://address',
    'https://journal.example/?a=/add/entry',
  ])('%s is not a capture link', (url) => expect(isCaptureLink(url)).toBe(false));

  test('a desktop link keeps its text and key out of the request to the host', () => {
    const request = { action: 'entry', parameters: { text: 'Milk' } };
    const { pathname, search } = new URL(
      formatCaptureLink('https://journal.example/', request, 'k'),
    );

    expect(pathname + search).toBe('/add/entry');
  });
});

describe('the key', () => {
  test('a link with the key writes at once', async () => {
    await queueKeyedLink(services, 'add/entry?text=Milk');
    await processAllItems(services);

    expect(listBodies()).toEqual(['Milk']);
  });

  test.each(['', '&key=', '&key=null', '&key=wrong'])('a link ending %j waits', async (suffix) => {
    const capture = await receivePendingLink(`add/entry?text=Milk${suffix}`);

    expect(capture.errorMessage).toBeNull();
    expect(listBodies()).toEqual([]);
  });

  test('a replaced key no longer writes', async () => {
    await queueKeyedLink(services, 'add/entry?text=Milk');
    await replaceLinkKey(services);
    await processAllItems(services);

    expect(listBodies()).toEqual([]);
  });

  test('the key of a failed link is not stored in the journal', async () => {
    await queueKeyedLink(services, 'add/items?checklist=Missing&text=Milk');
    await processAllItems(services);

    const [request] = selectColumn(services, 'captures', 'request');
    expect(request).not.toContain(await getOrCreateLinkKey(services));
  });
});

describe('answering', () => {
  test('confirming in two windows adds once', async () => {
    const capture = await receivePendingLink('add/entry?text=Milk');
    await confirmCapture(capture);
    await confirmCapture(capture);

    expect(listBodies()).toEqual(['Milk']);
    expect(await readPendingCaptures(services)).toEqual([]);
  });

  test('discarding erases the text', async () => {
    const { id } = await receivePendingLink('add/entry?text=Milk');
    await services.database.write((writer) => closeCapture(writer, id));

    expect(selectColumn(services, 'captures', 'request')).toEqual([null]);
  });

  test('a confirmed link that cannot be placed stays, with the cause', async () => {
    await confirmCapture(await receivePendingLink('add/items?checklist=Shop&text=Milk'));

    expect(await readPendingCaptures(services)).toMatchObject([
      { errorMessage: 'There is no checklist named “Shop”.' },
    ]);
  });

  test('a request can be kept as a note', async () => {
    const capture = await receivePendingLink('add/row?table=Runs&field.km=5&field.route=');
    await confirmCapture({ ...capture, request: toNoteRequest(capture.request) });

    expect(listBodies()).toEqual(['km: 5']);
  });
});

describe('repeats', () => {
  test('the same link sent twice adds twice', async () => {
    await queueKeyedLink(services, 'add/entry?text=Water');
    await queueKeyedLink(services, 'add/entry?text=Water');
    await processAllItems(services);

    expect(listBodies()).toEqual(['Water', 'Water']);
  });

  test('links with the same id add once', async () => {
    await queueKeyedLink(services, 'add/entry?text=Water&id=monday');
    await queueKeyedLink(services, 'add/entry?text=Water&id=monday');
    await processAllItems(services);

    expect(listBodies()).toEqual(['Water']);
  });

  test('a link without the key cannot use up an id', async () => {
    queueLink(services, 'add/entry?text=Spam&id=monday');
    await queueKeyedLink(services, 'add/entry?text=Water&id=monday');
    await processAllItems(services);

    expect(listBodies()).toEqual(['Water']);
  });
});

describe('limits', () => {
  test('an overlong link is refused', async () => {
    await queueKeyedLink(services, `add/entry?text=${'a'.repeat(MAX_LINK_LENGTH)}`);
    const [{ error }] = await processAllItems(services);

    expect(error.message).toContain('up to 200,000 characters');
  });

  test('links beyond the waiting limit are refused', async () => {
    for (let index = 0; index <= MAX_PENDING_COUNT; index++)
      queueLink(services, 'add/entry?text=a');
    const [{ error }] = await processAllItems(services);

    expect(error.message).toContain('20 requests are waiting');
    expect(await readPendingCaptures(services)).toHaveLength(MAX_PENDING_COUNT);
  });
});
