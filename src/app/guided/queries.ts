import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import type { ModelAvailability } from '@/core/guided/guidedModel';

/** Checked for each editor, since the system can add or remove its model at any time. */
export function useModelAvailability() {
  const { guidedModel } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['modelAvailability'],
    queryFn: () => guidedModel.getAvailability(),
    staleTime: 0,
  });
  const availability: ModelAvailability | undefined = isError ? 'unavailable' : data;
  return { availability, refetch };
}
