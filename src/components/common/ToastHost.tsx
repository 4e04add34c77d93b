import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { TOAST_DURATION_MS } from '@/constants/motion';
import { createThemedStyles } from '@/stores/theme';
import { dismissToast, registerToastHost, useToastStore } from '@/stores/toast';

import { Button, IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

/** Shows the current toast at the top, where neither the keyboard nor the action bar is. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <View style={[styles.container, { top: insets.top + SPACING.small }]}>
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
    left: SPACING.medium,
    right: SPACING.medium,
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
