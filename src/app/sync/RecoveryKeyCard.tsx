import Download from 'lucide-react-native/icons/download';

import { useServices } from '@/app/data/services';
import { useCopyText } from '@/app/data/useCopyText';
import { QrCode } from '@/components/art/QrCode';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { CodePanel } from '@/components/ui/CodePanel';
import { streamText } from '@/core/files/file';
import type { SyncCredentials } from '@/core/sync/syncDirectory';
import { showErrorToast, showToast } from '@/stores/toast';

export function RecoveryKeyCard({ credentials }: { credentials: SyncCredentials }) {
  const { fileDialogs } = useServices();
  const copyText = useCopyText();
  const { recoveryKey, url } = credentials;

  async function saveKeyFile() {
    const isSaved = await fileDialogs.saveFile({
      name: 'Daystrand recovery key.txt',
      mimeType: 'text/plain',
      content: streamText(`Daystrand recovery key\n\n${recoveryKey}\n\nServer: ${url}\n`),
    });
    if (isSaved) showToast({ message: 'Recovery key saved' });
  }

  return (
    <Column gap="medium">
      <QrCode text={recoveryKey} label="The recovery key as a QR code" />
      <Column>
        <CodePanel
          label="Recovery key"
          code={recoveryKey}
          onCopy={() => copyText(recoveryKey, 'Recovery key copied')}
        />
        <Button
          label="Save as a file"
          icon={Download}
          onPress={() => void saveKeyFile().catch(showErrorToast)}
        />
      </Column>
    </Column>
  );
}
