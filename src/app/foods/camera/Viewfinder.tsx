import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { RADIUS } from '@/constants/layout';

import { cameraSupport } from './cameraSupport';

/** Also the name that the user reads. */
export type CodeKind = 'barcode' | 'QR code';

const SCANNER_SETTINGS: Record<CodeKind, BarcodeSettings> = {
  barcode: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  'QR code': { barcodeTypes: ['qr'] },
};

const CORNER_PATHS: Record<CodeKind, string> = {
  barcode: 'M3 57V33h24M213 33h24v24M237 143v24h-24M27 167H3v-24',
  'QR code': 'M23 27V3h24M193 3h24v24M217 173v24h-24M47 197H23v-24',
};

type ViewfinderProps = { codeKind: CodeKind; onScan: (code: string) => void; onError: () => void };

/** The live camera. It calls `onScan` once, for the first barcode that it sees. */
export function Viewfinder({ codeKind, onScan, onError }: ViewfinderProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);

  function handleScan({ data }: BarcodeScanningResult) {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onScan(data);
  }

  return (
    <Column>
      <View accessible role="img" aria-label="Camera view" style={styles.frame}>
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS[codeKind]}
          onBarcodeScanned={handleScan}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
        <View>
          <Svg width={240} height={200} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={CORNER_PATHS[codeKind]} stroke="black" strokeOpacity={0.45} strokeWidth={5} />
            <Path d={CORNER_PATHS[codeKind]} stroke="white" strokeWidth={2} />
          </Svg>
        </View>
      </View>
      <Row>
        <Caption isFlexible>Hold the {codeKind} inside the frame.</Caption>
        {cameraSupport.hasTorch && (
          <IconButton
            icon={Flashlight}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: 'black',
  },
});
