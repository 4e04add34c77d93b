import { useEffect, useRef } from 'react';

import { useServices } from '@/app/data/services';
import { runRoutines } from '@/core/routines/runRoutines';
import { useCurrentMinute } from '@/stores/locale';
import { showToast } from '@/stores/toast';

const FAILURE_MESSAGE =
  'A routine could not add its entry, and will keep trying. Check that this device has free space.';

/** Runs the routines on opening, on returning, and each minute. Call it once, at the root. */
export function useRoutineRunner(): void {
  const services = useServices();
  const currentMinute = useCurrentMinute();
  const hasReportedFailureRef = useRef(false);

  useEffect(() => {
    runRoutines(services).catch(() => {
      if (!hasReportedFailureRef.current) showToast({ message: FAILURE_MESSAGE, isError: true });
      hasReportedFailureRef.current = true;
    });
  }, [services, currentMinute]);
}
