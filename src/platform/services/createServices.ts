import { Platform } from 'react-native';

import { openJournal } from '@/core/journal/openJournal';
import type { Services } from '@/core/services/services';
import { createCalendarSource } from '@/platform/calendar/calendarSource';
import { createCaptureInbox } from '@/platform/capture/captureInbox';
import { recoveryStorage } from '@/platform/database/recoveryStorage';
import { openSqlDriver } from '@/platform/database/sqlDriver';
import { device } from '@/platform/device/device';
import { generateId } from '@/platform/device/generateId';
import { createSecretStore } from '@/platform/device/secretStore';
import { loadEmbedder } from '@/platform/embeddings/loadEmbedder';
import { createFoodSources } from '@/platform/foods/foodSources';
import { guidedModel } from '@/platform/guided/guidedModel';
import { hardwareKeyboard } from '@/platform/keyboard/hardwareKeyboard';
import { authenticator } from '@/platform/lock/authenticator';
import { createMediaServices } from '@/platform/media/createMediaServices';
import { createNetwork } from '@/platform/network/network';
import { createPageFetcher } from '@/platform/recipes/pageFetcher';
import { syncPlatform } from '@/platform/sync/syncPlatform';
import { homeWidgets } from '@/platform/widgets/homeWidgets';

/** Builds the real services for the journal stored under `journalName`. */
export async function createServices(journalName: string): Promise<Services> {
  const clock = { now: () => Date.now() };
  const sqlDriver = await openSqlDriver(`${journalName}.db`);
  const database = await openJournal({ sqlDriver, clock, generateId });
  const secrets = createSecretStore(journalName);
  return {
    ...createMediaServices(journalName),
    authenticator,
    clock,
    database,
    device,
    generateId,
    loadEmbedder,
    recoveryStorage,
    secrets,
    syncPlatform,
    guidedModel,
    captureInbox: createCaptureInbox(),
    hardwareKeyboard,
    homeWidgets,
    network: createNetwork(),
    foodSources: createFoodSources({ clock, device, secrets }),
    pageFetcher: createPageFetcher({ canFetchAnySite: Platform.OS !== 'web' }),
    calendarSource: createCalendarSource(database),
  };
}
