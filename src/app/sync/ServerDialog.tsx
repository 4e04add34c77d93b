import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { FormDialog } from '@/components/common/FormDialog';
import { parseServerLogin } from '@/core/sync/serverLogin';
import { changeServerLogin } from '@/core/sync/syncSetup';
import type { ServerLogin } from '@/core/sync/syncTarget';

import { ServerFields } from './ServerFields';
import { syncNow } from './useSyncScheduler';

type ServerDialogProps = { login: ServerLogin; onSaved: () => void; onClose: () => void };

export function ServerDialog({ login: { url, userName }, onSaved, onClose }: ServerDialogProps) {
  const services = useServices();
  // The stored password is never shown, and never sent to a changed address.
  const [input, setInput] = useState({ url, userName, password: '' });
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => changeServerLogin(services, parseServerLogin(input)),
    onSuccess() {
      syncNow();
      onSaved();
      onClose();
    },
  });

  return (
    <FormDialog
      title="Server"
      hasChanges={input.url !== url || input.userName !== userName || input.password !== ''}
      onClose={onClose}
      actions={
        <Button
          label={isPending ? 'Testing…' : 'Test and save'}
          variant="primary"
          isFlexible
          isDisabled={isPending}
          onPress={() => mutate()}
        />
      }
    >
      <ServerFields login={input} error={error} onChange={setInput} onSubmit={() => mutate()} />
      <Caption>
        The recovery key stays the same. An empty folder is filled from this device.
      </Caption>
    </FormDialog>
  );
}
