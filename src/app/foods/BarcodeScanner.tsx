import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { lazy, Suspense, useState } from 'react';

import { Button, IconButton } from '@/components/common/Button';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { FieldError } from '@/components/common/FieldError';
import { playHapticTick } from '@/components/common/haptics';
import { Column, Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { INVALID_BARCODE_MESSAGE, parseBarcode } from '@/core/foods/barcode';
import type { Food } from '@/core/foods/food';

import { OfflineNotice, PendingNotice } from './LookupStatus';
import { useBarcodeLookup } from './queries';

const BarcodeCamera = lazy(async () => ({
  default: (await import('./camera/BarcodeCamera')).BarcodeCamera,
}));

type BarcodeScannerProps = {
  onFound: (food: Food) => void;
  onUnknown: (barcode: string) => void;
  onAddCustomFood: (barcode: string) => void;
  onCancel: () => void;
};

/** Looks up a barcode from the camera or from the manual field, which is always there. */
export function BarcodeScanner({
  onFound,
  onUnknown,
  onAddCustomFood,
  onCancel,
}: BarcodeScannerProps) {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const lookup = useBarcodeLookup();

  function submitCode(code: string) {
    const barcode = parseBarcode(code);
    setIsInvalid(barcode === null);
    if (barcode === null) return;
    lookup.mutate(barcode, {
      onSuccess(result) {
        if (result.status === 'found') onFound(result.food);
        if (result.status === 'unknown') onUnknown(barcode);
      },
    });
  }

  function handleScan(code: string) {
    playHapticTick();
    setText(code);
    submitCode(code);
  }

  function changeText(nextText: string) {
    setText(nextText);
    setIsInvalid(false);
  }

  return (
    <Column gap="medium">
      {lookup.isIdle && (
        <ErrorBoundary>
          <Suspense>
            <BarcodeCamera onScan={handleScan} />
          </Suspense>
        </ErrorBoundary>
      )}
      {lookup.isPending && <PendingNotice message="Looking up the barcode…" />}
      {lookup.isSuccess && lookup.data.status === 'failed' && (
        <OfflineNotice
          failures={[lookup.data.failure]}
          onRetry={() => submitCode(text)}
          onAddCustomFood={() => onAddCustomFood(lookup.variables)}
        />
      )}
      <Row>
        <IconButton icon={ArrowLeft} label="Back to search" onPress={onCancel} />
        <TextField
          label="Barcode"
          placeholder="Type the barcode"
          inputMode="numeric"
          enterKeyHint="search"
          value={text}
          isFlexible
          onChangeText={changeText}
          onSubmitEditing={() => submitCode(text)}
        />
        <Button
          label="Look up"
          variant={lookup.isSuccess ? 'outline' : 'primary'}
          isDisabled={lookup.isPending}
          onPress={() => submitCode(text)}
        />
      </Row>
      {isInvalid && <FieldError message={INVALID_BARCODE_MESSAGE} />}
    </Column>
  );
}
