import Eye from 'lucide-react-native/icons/eye';

import { SwitchRow } from '@/components/common/SwitchRow';
import { resetViewer, unlockViewer, useViewerStore } from '@/stores/viewer';

import { useUpdateLockSettings } from './queries';
import { useOwnerCheck } from './useOwnerCheck';

export function ShowHiddenSwitch() {
  const canSeeHidden = useViewerStore((viewer) => viewer.canSeeHidden);
  const updateSettings = useUpdateLockSettings();
  const { requireOwner, ownerCheckDialog } = useOwnerCheck();

  function showHiddenEntries() {
    unlockViewer({ canSeeHidden: true });
    updateSettings.mutate({ showsHidden: 1 });
  }

  function concealHiddenEntries() {
    resetViewer();
    updateSettings.mutate({ showsHidden: 0 });
  }

  return (
    <>
      <SwitchRow
        label="Show hidden"
        description="Until you leave Daystrand, and again once you unlock it"
        icon={Eye}
        isOn={canSeeHidden}
        onChange={(isOn) =>
          isOn ? requireOwner('Show hidden entries', showHiddenEntries) : concealHiddenEntries()
        }
      />
      {ownerCheckDialog}
    </>
  );
}
