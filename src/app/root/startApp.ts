import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '@/app/data/queryCache';
import { getLockSettingsQuery } from '@/app/lock/queries';
import { recoverChecklistEdits } from '@/core/checklists/editRecovery';
import { recoverDrafts } from '@/core/drafts/draftRecovery';
import type { Services } from '@/core/services/services';
import { loadSettings } from '@/stores/loadSettings';
import { showErrorToast } from '@/stores/toast';
import { lockViewer } from '@/stores/viewer';

import { loadFonts } from './loadFonts';

export type StartupResult =
  | { status: 'ready'; services: Services; queryClient: QueryClient }
  | { status: 'failed'; error: unknown };

export async function startApp(loadServices: () => Promise<Services>): Promise<StartupResult> {
  try {
    const [services] = await Promise.all([loadServices(), loadFonts(), loadSettings()]);
    // The journal must open on a full disk too. The recovery copies then wait for the next start.
    await recoverDrafts(services.database, services.recoveryStorage).catch(showErrorToast);
    await recoverChecklistEdits(services.database, services.recoveryStorage).catch(showErrorToast);
    const queryClient = createQueryClient();
    const { isLockOn } = await queryClient.fetchQuery(getLockSettingsQuery(services.database));
    if (isLockOn) lockViewer();
    return { status: 'ready', services, queryClient };
  } catch (error) {
    return { status: 'failed', error };
  }
}
