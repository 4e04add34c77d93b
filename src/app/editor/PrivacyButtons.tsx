import Droplet from 'lucide-react-native/icons/droplet';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { useLockSettings } from '@/app/lock/queries';
import { useOwnerCheck } from '@/app/lock/useOwnerCheck';
import { IconButton } from '@/components/common/Button';
import { toFlag } from '@/core/database/schema/columns';
import { hasUnlockMethod } from '@/core/lock/lockSettings';
import { showToast } from '@/stores/toast';

export function PrivacyButtons({ draft }: { draft: EntryDraft }) {
  const canUnlock = hasUnlockMethod(useLockSettings());
  const { requireOwner, ownerCheckDialog } = useOwnerCheck();
  const isBlurred = draft.document.entry.isBlurred === 1;
  const isHidden = draft.document.entry.isHidden === 1;

  function hideEntry() {
    draft.updateEntry({ isHidden: 1 });
    showToast({ message: 'It will be hidden once you save.' });
  }

  // The owner chooses the way to unlock now, so that whoever comes next cannot.
  function toggleHidden() {
    if (isHidden) draft.updateEntry({ isHidden: 0 });
    else if (canUnlock) hideEntry();
    else requireOwner('Hide this entry', hideEntry);
  }

  return (
    <>
      <IconButton
        role="switch"
        icon={Droplet}
        label="Blur"
        variant="plain"
        aria-checked={isBlurred}
        isActive={isBlurred}
        onPress={() => draft.updateEntry({ isBlurred: toFlag(!isBlurred) })}
      />
      <IconButton
        role="switch"
        icon={EyeOff}
        label="Hide"
        variant="plain"
        aria-checked={isHidden}
        isActive={isHidden}
        onPress={toggleHidden}
      />
      {ownerCheckDialog}
    </>
  );
}
