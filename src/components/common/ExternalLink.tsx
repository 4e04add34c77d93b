import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Linking, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { showErrorToast } from '@/stores/toast';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Opens `url` in the browser. */
export function ExternalLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => void Linking.openURL(url).catch(showErrorToast)}
      style={styles.link}
    >
      <Text variant="caption" color="link" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ArrowUpRight} size={14} color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: SPACING.small,
  },
  label: { flexShrink: 1 },
});
