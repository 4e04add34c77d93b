import { v7 as createUuid } from 'uuid';

import { openJournal } from '@/core/journal/openJournal';
import type { Services } from '@/core/services/services';

import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeCalendarSource } from './fakeCalendarSource';
import { createFakeCaptureInbox } from './fakeCaptureInbox';
import { createFakeClock } from './fakeClock';
import { createFakeDevice, createFakeRecoveryStorage } from './fakeDevice';
import { createFakeEmbedder } from './fakeEmbedder';
import { createFakeFoodSources } from './fakeFoodSources';
import { createFakeGuidedModel } from './fakeGuidedModel';
import { createFakeHardwareKeyboard } from './fakeHardwareKeyboard';
import { createFakeHomeWidgets } from './fakeHomeWidgets';
import { createFakeMediaServices } from './fakeMedia';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePageFetcher } from './fakePageFetcher';
import { createFakeSecretStore } from './fakeSecretStore';
import { createFakeSyncPlatform } from './fakeSyncPlatform';
import { createNodeSqlDriver } from './nodeSqlDriver';

/** An empty journal on real in-memory SQLite, with a fake for every other service. */
export async function createTestServices(sqlDriver = createNodeSqlDriver()) {
  const clock = createFakeClock();
  const generateId = () => createUuid();
  const services = {
    ...createFakeMediaServices(),
    authenticator: createFakeAuthenticator(),
    clock,
    database: await openJournal({ sqlDriver, clock, generateId }),
    device: createFakeDevice(),
    generateId,
    loadEmbedder: () => Promise.resolve(createFakeEmbedder()),
    recoveryStorage: createFakeRecoveryStorage(),
    secrets: createFakeSecretStore(),
    calendarSource: createFakeCalendarSource(),
    pageFetcher: createFakePageFetcher(),
    foodSources: createFakeFoodSources(),
    network: createFakeNetwork(),
    captureInbox: createFakeCaptureInbox(),
    hardwareKeyboard: createFakeHardwareKeyboard(),
    homeWidgets: createFakeHomeWidgets(),
    guidedModel: createFakeGuidedModel(),
    syncPlatform: createFakeSyncPlatform(),
  } satisfies Services;
  return { ...services, connection: sqlDriver.connection };
}
