import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palettes';
import { useColors } from '@/stores/theme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

type NoticeProps = {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  /** Limits the message, where a long one would leave no room for the screen's content. */
  numberOfLines?: number;
};

export function Notice({ message, detail, tone, icon, action, numberOfLines }: NoticeProps) {
  const { isCramped } = useWindowLayout();
  const colors = useColors();
  const color = tone ?? 'text';
  return (
    <Row
      gap="medium"
      isWrapping={isCramped}
      style={[
        styles.notice,
        !action && styles.withoutAction,
        { backgroundColor: tone ? colors[tone].fill : colors.field },
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Column
        gap="none"
        isFlexible
        role={tone === 'red' ? 'alert' : 'status'}
        style={[styles.text, isCramped && styles.fullText]}
      >
        <Text variant="caption" color={color} numberOfLines={numberOfLines}>
          {message}
        </Text>
        {detail ? (
          <Text variant="small" color={color}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'flex-end',
    rowGap: SPACING.none,
    padding: SPACING.small,
    paddingLeft: SPACING.medium + 2,
    borderRadius: RADIUS,
  },
  withoutAction: { paddingRight: SPACING.medium },
  text: { paddingVertical: SPACING.small, minWidth: '40%' },
  fullText: { minWidth: '80%' },
});
