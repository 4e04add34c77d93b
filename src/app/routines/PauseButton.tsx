import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { Button, IconButton } from '@/components/common/Button';
import type { RoutineRow } from '@/core/database/schema/routines';

import { useSetRoutinePaused } from './queries';

type PauseButtonProps = {
  routine: RoutineRow;
  /** In a list, the button shows only its icon, and its label names the routine. */
  routineName?: string;
};

export function PauseButton({ routine: { id, isPaused }, routineName }: PauseButtonProps) {
  const setPaused = useSetRoutinePaused();
  const label = isPaused ? 'Resume' : 'Pause';
  const props = {
    icon: isPaused ? Play : Pause,
    onPress: () => setPaused.mutate({ routineId: id, isPaused: !isPaused }),
  };
  if (routineName === undefined) return <Button {...props} label={label} />;
  return <IconButton {...props} label={`${label} ${routineName}`} variant="plain" isActive />;
}
