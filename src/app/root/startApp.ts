import { recoverDrafts } from '@/core/drafts/draftRecovery';
import type { Services } from '@/core/services/services';
import { waitForPersistedStores } from '@/stores/persistedStore';
import { showErrorToast } from '@/stores/toast';

import { loadFonts } from './loadFonts';

export type StartupResult =
  { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

export async function startApp(loadServices: () => Promise<Services>): Promise<StartupResult> {
  try {
    const [services] = await Promise.all([loadServices(), loadFonts(), waitForPersistedStores()]);
    // The journal must open on a full disk too. The recovery copies then wait for the next start.
    await recoverDrafts(services.database, services.recoveryStorage).catch(showErrorToast);
    return { status: 'ready', services };
  } catch (error) {
    return { status: 'failed', error };
  }
}
