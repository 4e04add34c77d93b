import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconButton, type ButtonProps } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { addDays, DAYS_PER_WEEK, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { formatWeek } from './formatDays';

type WeekProps = { day: Day; onChange: (day: Day) => void };

/** Names the week of `day`, between buttons for the previous and next week. */
export function WeekStepper({ label, ...props }: WeekProps & { label: string }) {
  const locale = useLocale();
  return (
    <Row role="group" aria-label={label} isFlexible>
      <WeekStepButton {...props} step={-1} />
      <Text variant="labelStrong" isFlexible isCentered>
        {formatWeek(props.day, locale)}
      </Text>
      <WeekStepButton {...props} step={1} />
    </Row>
  );
}

type WeekStepButtonProps = WeekProps & Pick<ButtonProps, 'variant'> & { step: -1 | 1 };

export function WeekStepButton({ day, step, variant, onChange }: WeekStepButtonProps) {
  return (
    <IconButton
      icon={step < 0 ? ChevronLeft : ChevronRight}
      label={step < 0 ? 'Previous week' : 'Next week'}
      variant={variant}
      onPress={() => onChange(addDays(day, step * DAYS_PER_WEEK))}
    />
  );
}
