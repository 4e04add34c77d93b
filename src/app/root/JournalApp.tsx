import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MediaViewerHost } from '@/app/attachments/MediaViewerHost';
import { connectQueryClient } from '@/app/data/queryCache';
import { ServicesContext } from '@/app/data/services';
import { LockGate } from '@/app/lock/LockGate';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { Services } from '@/core/services/services';

import { BackgroundTasks } from './BackgroundTasks';
import { LocaleProvider } from './LocaleProvider';

type JournalAppProps = { services: Services; queryClient: QueryClient };

export function JournalApp({ services, queryClient }: JournalAppProps) {
  useEffect(() => connectQueryClient(queryClient, services), [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <BackgroundTasks />
          <LockGate>
            <RootNavigator />
            <MediaViewerHost />
          </LockGate>
        </LocaleProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
