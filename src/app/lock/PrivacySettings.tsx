import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';

import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Select, type Option } from '@/components/common/Select';
import { SwitchRow } from '@/components/common/SwitchRow';
import { toFlag } from '@/core/database/schema/columns';
import { MINUTE_MS } from '@/core/time/clock';
import { formatDuration } from '@/core/time/formatter';

import { NewPasscodeForm } from './NewPasscodeForm';
import {
  useAuthenticatorSupport,
  useEnrollOwner,
  useLockSettings,
  useUpdateLockSettings,
} from './queries';
import { ShowHiddenSwitch } from './ShowHiddenSwitch';
import { useOwnerCheck } from './useOwnerCheck';

const DELAY_OPTIONS: Option<number>[] = [0, 1, 5, 15, 60].map((minutes) => ({
  value: minutes * MINUTE_MS,
  label:
    minutes === 0 ? 'As soon as you leave' : `After ${formatDuration(minutes * MINUTE_MS)} away`,
}));

export function PrivacySettings() {
  const { isLockOn, lockDelayMs, credentialId, passcodeHash } = useLockSettings();
  const { data: support } = useAuthenticatorSupport();
  const { mutate: updateSettings } = useUpdateLockSettings();
  const { mutate: enrollOwner } = useEnrollOwner();
  const { requireOwner, ownerCheckDialog } = useOwnerCheck();
  const [isChangingPasscode, setIsChangingPasscode] = useState(false);

  return (
    <Section title="Privacy">
      <SwitchRow
        label="Lock"
        icon={Lock}
        isOn={isLockOn === 1}
        onChange={(isOn) =>
          requireOwner(`Turn the lock ${isOn ? 'on' : 'off'}`, () =>
            updateSettings({ isLockOn: toFlag(isOn) }),
          )
        }
      />
      {isLockOn === 1 && (
        <FormRow label="Locks">
          <Select
            label="Locks"
            options={DELAY_OPTIONS}
            value={lockDelayMs}
            onChange={(delayMs) =>
              requireOwner('Change when it locks', () => updateSettings({ lockDelayMs: delayMs }))
            }
          />
        </FormRow>
      )}
      {passcodeHash !== null && support?.hasBiometrics && (
        <SwitchRow
          label="Unlock with biometrics"
          icon={ScanFace}
          isOn={credentialId !== null}
          onChange={(isOn) =>
            requireOwner('Change how you unlock', () =>
              isOn ? enrollOwner() : updateSettings({ credentialId: null }),
            )
          }
        />
      )}
      {passcodeHash !== null && (
        <ListRow
          label="Change the passcode"
          icon={KeyRound}
          onPress={() =>
            requireOwner('Enter the current passcode', () => setIsChangingPasscode(true))
          }
        />
      )}
      {isLockOn === 1 && support?.hasDevicePasscode && !support.hasBiometrics && (
        <Notice
          icon={ScanFace}
          message="Biometrics are off, so a passcode opens the lock."
          detail="Set them up, and allow them for Daystrand, in the device’s settings."
        />
      )}
      <ShowHiddenSwitch />
      <Caption>
        The lock and hiding keep out people who pick up this device. They do not encrypt the
        journal’s files: the device’s own screen lock and disk encryption protect those.
      </Caption>
      {ownerCheckDialog}
      {isChangingPasscode && (
        <Dialog title="New passcode" onClose={() => setIsChangingPasscode(false)}>
          <NewPasscodeForm onSaved={() => setIsChangingPasscode(false)} />
        </Dialog>
      )}
    </Section>
  );
}
