import { QueryView } from '@/components/common/QueryView';

import { useSyncState } from './queries';
import { SetupFlow } from './setup/SetupFlow';
import { SyncOverview } from './SyncOverview';

export function SyncScreen() {
  return (
    <QueryView query={useSyncState()}>
      {(state) => (state ? <SyncOverview /> : <SetupFlow />)}
    </QueryView>
  );
}
