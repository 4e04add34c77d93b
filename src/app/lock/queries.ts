import { queryOptions, useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { getTrackedTables } from '@/app/data/queryCache';
import { useServices } from '@/app/data/services';
import { useWrite } from '@/app/data/useWrite';
import type { Database } from '@/core/database/database';
import { UserError } from '@/core/errors/userError';
import { getLockSettings, updateLockSettings, type LockSettings } from '@/core/lock/lockSettings';
import { showErrorToast } from '@/stores/toast';

/** The one read that also runs while the app is locked. It is loaded before the first render. */
export function getLockSettingsQuery(database: Database) {
  return queryOptions({
    queryKey: ['lockSettings'],
    queryFn: (context) => database.read(getLockSettings, { tableNames: getTrackedTables(context) }),
  });
}

export function useLockSettings(): LockSettings {
  return useSuspenseQuery(getLockSettingsQuery(useServices().database)).data;
}

export function useUpdateLockSettings() {
  return useWrite(updateLockSettings);
}

export function useAuthenticatorSupport() {
  const { authenticator } = useServices();
  return useQuery({
    queryKey: ['authenticatorSupport'],
    queryFn: authenticator.getSupport,
    staleTime: 0,
  });
}

export function useEnrollOwner() {
  const { authenticator, database } = useServices();
  return useMutation({
    async mutationFn() {
      const credentialId = await authenticator.enrollOwner();
      if (credentialId === null) throw new UserError('The device did not confirm that it is you.');
      await database.write((writer) => updateLockSettings(writer, { credentialId }));
    },
    onError: showErrorToast,
  });
}
