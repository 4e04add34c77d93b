import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PlainInput } from '@/components/common/TextField';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import type { FlowName } from '@/core/guided/flows';
import { createThemedStyles } from '@/stores/theme';

import { GuideCard } from './GuideCard';

type StepsCardProps = {
  flowName: FlowName;
  steps: readonly string[];
  onChange: (steps: string[]) => void;
  onSave: () => void;
};

export function StepsCard({ flowName, steps, onChange, onSave }: StepsCardProps) {
  const styles = useStyles();

  function replaceStep(stepIndex: number, replacements: string[]) {
    onChange(steps.flatMap((step, index) => (index === stepIndex ? replacements : step)));
  }

  return (
    <GuideCard flowName={flowName} stageLabel="Next steps" onFinish={onSave}>
      <Column>
        <Caption>Make these your own. Finish saves them as a checklist.</Caption>
        {steps.map((step, index) => (
          <Row key={index} gap="none" style={styles.step}>
            <Column isFlexible>
              {/* Sizes the input, since a browser's text area does not grow with its content. */}
              <Text aria-hidden style={[styles.text, styles.sizer]}>{`${step} `}</Text>
              <PlainInput
                label={`Step ${index + 1}`}
                placeholder="A next step"
                multiline
                scrollEnabled={false}
                submitBehavior="blurAndSubmit"
                autoFocus={step === ''}
                value={step}
                onChangeText={(text) => replaceStep(index, [text.replaceAll('\n', ' ')])}
                style={[styles.text, styles.input]}
              />
            </Column>
            <IconButton
              icon={X}
              label={`Remove step ${index + 1}`}
              variant="plain"
              onPress={() => replaceStep(index, [])}
            />
          </Row>
        ))}
      </Column>
      <Row style={styles.actions}>
        <Chip text="Add a step" trailingIcon={Plus} onPress={() => onChange([...steps, ''])} />
      </Row>
    </GuideCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { borderRadius: RADIUS, backgroundColor: colors.field },
  text: { paddingLeft: SPACING.medium, paddingTop: 12, paddingBottom: 12 },
  sizer: { opacity: 0 },
  input: { ...StyleSheet.absoluteFill, overflow: 'hidden', verticalAlign: 'top' },
  actions: { minHeight: CONTROL_HEIGHT },
}));
