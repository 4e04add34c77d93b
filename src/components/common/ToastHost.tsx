import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { dismissToast, getActiveHostId, registerToastHost, useToastStore } from '@/stores/toast';

import { Button, IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

/** Shows the current toast: at the top of a modal, or at the bottom of a screen's content. */
export function ToastHost({ isModal = true }: { isModal?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const toast = useToastStore((state) => (getActiveHostId(state) === id ? state.toast : null));

  useEffect(() => registerToastHost({ id, isModal }), [id, isModal]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <View style={[styles.container, isModal ? { top: insets.top } : { bottom: 0 }]}>
      <FadeIn style={[styles.toast, isError && styles.error]}>
        <Text
          role={isError ? 'alert' : 'status'}
          color={isError ? 'red' : 'text'}
          isFlexible
          numberOfLines={4}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            isActive
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton icon={X} label="Dismiss" variant="plain" onPress={dismissToast} />
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: SPACING.small,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  error: { borderColor: colors.red.mark, backgroundColor: colors.red.fill },
  message: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
}));
