import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { connectQueryClient, createQueryClient } from '@/app/data/queryCache';
import { ServicesContext } from '@/app/data/services';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ToastHost } from '@/components/common/ToastHost';
import type { Services } from '@/core/services/services';

import { LocaleProvider } from './LocaleProvider';

export function JournalApp({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => connectQueryClient(queryClient, services), [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <RootNavigator />
          <ToastHost />
        </LocaleProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
