import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { NumberField } from '@/components/common/NumberField';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { MacroLine } from '@/components/ui/MacroLine';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { getAmountStep, getUnitLabel, isAmountValid, parseAmount } from '@/core/meals/amounts';
import { getDishNutrition, type DishValues } from '@/core/meals/dish';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import { joinLabels } from '@/core/text/joinLabels';
import { formatNumberInput } from '@/core/text/parseNumber';
import { useLocale } from '@/stores/locale';

type PortionFieldProps = {
  dish: DishValues;
  /** Omitted if the meal is for one person. */
  personName?: string;
  amount: number;
  onChange: (amount: number) => void;
};

const MAX_SUFFIX_LENGTH = 8;
const STEPPER_WIDTH = 222;

export function PortionField({ dish, personName, amount, onChange }: PortionFieldProps) {
  const { decimalSeparator, formatNumber } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');

  // The typed text is shown until something else, such as a step button, changes the amount.
  const typed = parseAmount(typedText, decimalSeparator);
  const isTyped = typed.amount === amount;
  const validAmount = isAmountValid(amount) ? amount : 0;
  const nutrition = getDishNutrition(dish, validAmount);
  const step = getAmountStep(dish);
  const unitLabel = getUnitLabel(dish, validAmount);
  const labelSuffix = personName ? ` for ${personName}` : '';

  function changeText(text: string) {
    setTypedText(text);
    onChange(parseAmount(text, decimalSeparator).amount);
  }

  return (
    <Row isWrapping style={styles.row}>
      <Column gap="none" style={styles.figures}>
        <Text variant="captionStrong">
          {joinLabels(personName, formatKcal(nutrition, formatNumber))}
        </Text>
        <MacroLine nutrition={nutrition} isShort variant="small" />
      </Column>
      <Row style={[styles.stepper, { flexBasis: STEPPER_WIDTH * fontScale }]}>
        <IconButton
          icon={Minus}
          label={`Less${labelSuffix}`}
          isDisabled={validAmount === 0}
          onPress={() => onChange(Math.max(validAmount - step, 0))}
        />
        <NumberField
          label={`Amount${labelSuffix}`}
          placeholder="0"
          suffix={unitLabel.length <= MAX_SUFFIX_LENGTH ? unitLabel : undefined}
          value={isTyped ? typedText : formatNumberInput(validAmount, decimalSeparator)}
          error={isTyped ? typed.error : undefined}
          isFlexible
          onChangeText={changeText}
        />
        <IconButton
          icon={Plus}
          label={`More${labelSuffix}`}
          onPress={() => onChange(validAmount + step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figures: { flexGrow: 3, flexBasis: 110, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  stepper: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
