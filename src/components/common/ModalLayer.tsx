import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { requestPresentation, type Presentation } from './modalPresentation';

type ModalLayerProps = { label: string; onRequestClose: () => void; children?: ReactNode };

/** A transparent layer over the whole window. Layers can stack, and can replace each other. */
export function ModalLayer(props: ModalLayerProps) {
  return Platform.OS === 'ios' ? <IosLayer {...props} /> : <TransparentModal {...props} />;
}

function IosLayer(props: ModalLayerProps) {
  const [presentation, setPresentation] = useState<Presentation | null>(null);
  useEffect(
    () =>
      requestPresentation((granted) => {
        // An overlay leaves the keyboard of the layer beneath open, which would cover its content.
        if (granted === 'overlay') Keyboard.dismiss();
        setPresentation(granted);
      }),
    [],
  );

  if (presentation === null) return null;
  if (presentation === 'modal') return <TransparentModal {...props} />;
  return (
    <FullWindowOverlay>
      {/* The overlay ignores the index of a child that mounts later, so it gets only one. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {props.children}
      </View>
    </FullWindowOverlay>
  );
}

function TransparentModal({ label, onRequestClose, children }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={Platform.OS === 'web' ? label : undefined}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
