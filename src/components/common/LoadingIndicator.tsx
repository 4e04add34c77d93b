import { use, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LOADING_INDICATOR_DELAY_MS } from '@/constants/motion';
import { useColors } from '@/stores/theme';

import { ScreenFocusContext } from './screenFocus';

export function LoadingIndicator() {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // A covered screen's queries are paused, so nothing is loading.
  if (!use(ScreenFocusContext)) return null;
  return (
    <View aria-busy style={styles.container}>
      {isVisible && <ActivityIndicator aria-label="Loading" color={colors.outline} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
