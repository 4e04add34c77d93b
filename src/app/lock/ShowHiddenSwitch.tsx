import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { resetViewer, unlockViewer, useViewerStore } from '@/stores/viewer';

import { OwnerCheckDialog } from './OwnerCheckDialog';
import { useUpdateLockSettings } from './queries';

export function ShowHiddenSwitch() {
  const canSeeHidden = useViewerStore((viewer) => viewer.canSeeHidden);
  const updateSettings = useUpdateLockSettings();
  const [isVerifying, setIsVerifying] = useState(false);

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
        onChange={(isOn) => (isOn ? setIsVerifying(true) : concealHiddenEntries())}
      />
      {isVerifying && (
        <OwnerCheckDialog
          title="Show hidden entries"
          onVerified={showHiddenEntries}
          onClose={() => setIsVerifying(false)}
        />
      )}
    </>
  );
}
