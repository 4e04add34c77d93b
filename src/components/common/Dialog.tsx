import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { useViewerStore } from '@/stores/viewer';

import { Background } from './Background';
import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { ModalLayer } from './ModalLayer';
import { ScreenFocusContext } from './screenFocus';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useWindowLayout } from './useWindowLayout';

export type DialogProps = {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  actions?: ReactNode;
  /** Set where closing by accident would be costly. */
  ignoresScrimPress?: boolean;
  children: ReactNode;
};

/** A bottom sheet on a phone and a centred modal on a wide screen. It is open while mounted. */
export function Dialog({ title, onClose, actions, ignoresScrimPress, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isCramped } = useWindowLayout();
  const isScreenFocused = use(ScreenFocusContext);
  const isLocked = useViewerStore((viewer) => viewer.isLocked);
  if (!isScreenFocused) return null;

  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={ignoresScrimPress ? undefined : onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isWide && styles.centered,
          isLocked && styles.hidden,
          { paddingTop: insets.top },
        ]}
      >
        <FadeIn
          offsetY={isWide ? 0 : SPACING.section}
          onAccessibilityEscape={onClose}
          style={[styles.dialog, isWide ? styles.modal : { paddingBottom: insets.bottom }]}
        >
          <Background />
          <Row style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} isFlexible numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {actions ? (
            <Row isWrapping={isCramped} style={styles.actions}>
              {actions}
            </Row>
          ) : null}
        </FadeIn>
      </KeyboardAvoidingView>
      <ToastHost />
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  dialog: {
    maxHeight: '92%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.backgroundStart,
  },
  modal: { width: 480, borderWidth: 1, borderRadius: RADIUS },
  header: { paddingLeft: SPACING.large, padding: SPACING.small },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.medium, paddingBottom: SPACING.medium },
  actions: {
    paddingTop: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingBottom: SPACING.medium,
    justifyContent: 'flex-end',
  },
}));
