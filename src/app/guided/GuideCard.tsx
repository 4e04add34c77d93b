import type { ReactNode } from 'react';

import { Hexagon } from '@/components/art/Hexagon';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { FlowName } from '@/core/guided/flows';
import { joinLabels } from '@/core/text/joinLabels';
import { createThemedStyles, useColors } from '@/stores/theme';

import { FLOW_DETAILS } from './flowDetails';

type GuideCardProps = {
  flowName: FlowName;
  stageLabel: string;
  isFinishing?: boolean;
  onFinish: () => void;
  children: ReactNode;
};

/** The outlined box in which the guide appears inside the entry. */
export function GuideCard({
  flowName,
  stageLabel,
  isFinishing,
  onFinish,
  children,
}: GuideCardProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column role="group" aria-label="Guide" gap="none" style={styles.card}>
      <Row>
        <Hexagon size={11} fill={colors.outline} />
        <Caption isFlexible>{joinLabels(FLOW_DETAILS[flowName].label, stageLabel)}</Caption>
        <Touchable label="Finish" isDisabled={isFinishing} onPress={onFinish} style={styles.finish}>
          <Text variant="captionStrong">Finish</Text>
        </Touchable>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  finish: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -SPACING.medium,
    paddingHorizontal: SPACING.medium,
  },
}));
