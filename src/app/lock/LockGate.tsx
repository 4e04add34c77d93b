import { useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useViewerStore } from '@/stores/viewer';

import { LockScreen } from './LockScreen';
import { useLockSession } from './useLockSession';

/** While locked, `children` stay mounted without entry data, so links and open forms are kept. */
export function LockGate({ children }: { children: ReactNode }) {
  const unlockWindows = useLockSession();
  const isLocked = useViewerStore((viewer) => viewer.isLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.app, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <TopLayer>
          <LockScreen onUnlock={unlockWindows} />
        </TopLayer>
      )}
    </>
  );
}

/** Covers open dialogs too. iOS cannot present a modal beside one that is already presented. */
function TopLayer({ children }: { children: ReactNode }) {
  useEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="Lock screen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, including a modal under a system sheet.
  hidden: Platform.select<ViewStyle>({
    web: { display: 'none' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
