import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { useOwnerCheck } from '@/app/lock/useOwnerCheck';
import { Caption } from '@/components/common/Caption';
import { Text } from '@/components/common/Text';
import { parseServerLogin } from '@/core/sync/serverLogin';
import { testConnection } from '@/core/sync/syncSetup';
import { ROOT_DIRECTORY_NAME, type ServerLogin } from '@/core/sync/syncTarget';

import { SetupStep } from './SetupStep';
import { ServerFields } from '../ServerFields';

type ServerStepProps = {
  login: ServerLogin;
  onChange: (login: ServerLogin) => void;
  onConnected: (result: { hasJournal: boolean }) => void;
  onBack: () => void;
};

export function ServerStep({ login, onChange, onConnected, onBack }: ServerStepProps) {
  const services = useServices();
  const { ownerCheckDialog, requireOwner } = useOwnerCheck();
  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const testedLogin = parseServerLogin(login);
      return { testedLogin, ...(await testConnection(services, testedLogin)) };
    },
  });

  function submitLogin() {
    mutate(undefined, {
      onSuccess({ testedLogin, hasJournal }) {
        onChange(testedLogin);
        // Joining checks the owner itself, after the key is entered.
        if (hasJournal) onConnected({ hasJournal });
        else requireOwner('Set up sync', () => onConnected({ hasJournal }));
      },
    });
  }

  return (
    <SetupStep
      title="Your server"
      stepNumber={1}
      submitLabel={isPending ? 'Testing…' : 'Test the connection'}
      isPending={isPending}
      onSubmit={submitLogin}
      onBack={onBack}
    >
      <Text>
        Enter the WebDAV address and login from your provider. If another device already syncs, use
        the same address.
      </Text>
      <ServerFields login={login} error={error} onChange={onChange} onSubmit={submitLogin} />
      <Caption>
        Daystrand makes a folder named “{ROOT_DIRECTORY_NAME}” there, and touches nothing else. Use
        an app password if your provider offers them.
      </Caption>
      {ownerCheckDialog}
    </SetupStep>
  );
}
