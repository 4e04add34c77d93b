import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Button, IconButton, type ButtonProps } from '@/components/common/Button';

import type { PeriodNavigation } from './usePeriodNavigation';

type PeriodStepperProps = Pick<ButtonProps, 'variant'> & { navigation: PeriodNavigation };

export function PeriodStepper({ navigation, variant }: PeriodStepperProps) {
  const { period, stepPeriod, showToday } = navigation;
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        shortcut="previousPeriod"
        label={`Previous ${period.view}`}
        variant={variant}
        onPress={() => stepPeriod(-1)}
      />
      <Button label="Today" shortcut="today" variant={variant} onPress={showToday} />
      <IconButton
        icon={ChevronRight}
        shortcut="nextPeriod"
        label={`Next ${period.view}`}
        variant={variant}
        onPress={() => stepPeriod(1)}
      />
    </>
  );
}
