import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { useOwnerCheck } from '@/app/lock/useOwnerCheck';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { disableSync, getCredentials } from '@/core/sync/syncSetup';
import { joinLabels } from '@/core/text/joinLabels';
import { showErrorToast } from '@/stores/toast';

import { RecoveryKeyCard } from './RecoveryKeyCard';
import { ServerDialog } from './ServerDialog';

export function SyncControls() {
  const services = useServices();
  const { ownerCheckDialog, requireOwner } = useOwnerCheck();
  const [openDialog, setOpenDialog] = useState<'key' | 'server' | 'turnOff' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const { data: credentials, refetch } = useQuery({
    queryKey: ['syncCredentials'],
    queryFn: () => getCredentials(services),
    gcTime: 0,
  });

  return (
    <Column>
      {credentials && (
        <>
          <ListRow
            icon={QrCode}
            label="Add a device"
            description="Show the recovery key"
            onPress={() => requireOwner('Show the recovery key', () => setOpenDialog('key'))}
          />
          <ListRow
            icon={Server}
            label="Server"
            description={joinLabels(new URL(credentials.url).host, credentials.userName)}
            onPress={() => requireOwner('Change the server', () => setOpenDialog('server'))}
          />
        </>
      )}
      <ListRow icon={CloudOff} label="Turn off sync" onPress={() => setOpenDialog('turnOff')} />
      {ownerCheckDialog}
      {openDialog === 'key' && credentials && (
        <Dialog title="Add a device" onClose={closeDialog}>
          <Column gap="medium">
            <Text>
              On the other device, set up cloud sync with{' '}
              <Text variant="labelStrong" selectable>
                {credentials.url}
              </Text>
              , then scan or paste this key.
            </Text>
            <RecoveryKeyCard credentials={credentials} />
          </Column>
        </Dialog>
      )}
      {openDialog === 'server' && credentials && (
        <ServerDialog login={credentials} onSaved={() => void refetch()} onClose={closeDialog} />
      )}
      {openDialog === 'turnOff' && (
        <ConfirmDialog
          title="Turn off sync?"
          message="Your journal stays on this device, on the server and on your other devices. To sync again, you will need the recovery key."
          confirmLabel="Turn off"
          onConfirm={() => void disableSync(services).catch(showErrorToast)}
          onClose={closeDialog}
        />
      )}
    </Column>
  );
}
