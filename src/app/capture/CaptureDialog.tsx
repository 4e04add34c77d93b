import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { Text } from '@/components/common/Text';
import { formatRequestContent, type CaptureRequest } from '@/core/capture/captureRequest';
import type { PendingCapture } from '@/core/capture/captures';
import { toNoteRequest } from '@/core/capture/resolveCapture';
import { useLocale } from '@/stores/locale';

import { useCloseCapture, useResolveCapture, useTargetDescription } from './queries';

type CaptureDialogProps = { capture: PendingCapture; onClose: () => void };

/** Asks before a link without the key writes, and reports a request that could not be added. */
export function CaptureDialog({ capture, onClose }: CaptureDialogProps) {
  const { id: captureId, receivedAt, request, errorMessage } = capture;
  const { formatInstant, decimalSeparator } = useLocale();
  const target = useTargetDescription(capture);
  const resolve = useResolveCapture();
  const close = useCloseCapture();

  const content = request ? formatRequestContent(request) : '';
  const destination = target.data ? ` to ${target.data}` : '';
  const buttonProps = {
    isFlexible: true,
    isDisabled: target.isPending || resolve.isPending || close.isPending,
  };

  function submitRequest(submittedRequest: CaptureRequest) {
    resolve.mutate({ captureId, receivedAt, decimalSeparator, request: submittedRequest });
  }

  return (
    <Dialog
      title={errorMessage ? `Not added${destination}` : `Add${destination}?`}
      onClose={onClose}
      actions={
        <>
          <Button
            {...buttonProps}
            label={request ? 'Discard' : 'OK'}
            onPress={() => close.mutate(captureId)}
          />
          {request && (
            <Button
              {...buttonProps}
              label={errorMessage ? 'Try again' : 'Add'}
              variant={errorMessage ? 'outline' : 'primary'}
              onPress={() => submitRequest(request)}
            />
          )}
          {request && errorMessage && content !== '' && (
            <Button
              {...buttonProps}
              label="Keep as note"
              variant="primary"
              onPress={() => submitRequest(toNoteRequest(request))}
            />
          )}
        </>
      }
    >
      {errorMessage ? (
        <Notice tone="red" icon={TriangleAlert} message={errorMessage} />
      ) : (
        <Notice
          icon={ShieldQuestion}
          message="This came from a link without your private key. Add it only if you expected it."
        />
      )}
      {content !== '' && (
        <Panel>
          <Caption>Received {formatInstant(receivedAt)}</Caption>
          <Text variant="prose" selectable>
            {content}
          </Text>
        </Panel>
      )}
    </Dialog>
  );
}
