import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import type { Services } from '@/core/services/services';
import { useThemeStore } from '@/stores/theme';
import { showToast } from '@/stores/toast';

import { refreshWidgets } from './refreshWidgets';

const REFRESH_DELAY_MS = 1_000;

function subscribeToWidgetChanges(services: Services): () => void {
  const widgetTableNames = new Set<string>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function runRefresh(): void {
    clearTimeout(refreshTimer);
    refreshWidgets(services, widgetTableNames).catch(() =>
      showToast({ message: 'The home screen widgets could not be updated.', isError: true }),
    );
  }

  function scheduleRefresh(): void {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(runRefresh, REFRESH_DELAY_MS);
  }

  scheduleRefresh();
  const subscriptions = [
    services.database.subscribe(({ tableNames }) => {
      if (tableNames.some((name) => widgetTableNames.has(name))) scheduleRefresh();
    }),
    useThemeStore.subscribe(scheduleRefresh),
    // Leaving the app reveals the home screen, and stops timers.
    services.device.subscribeToLifecycle((state) =>
      state === 'foreground' ? scheduleRefresh() : runRefresh(),
    ),
  ];
  return () => {
    clearTimeout(refreshTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the home screen widgets current while the app is open, locked or not. */
export function useWidgetRefresh(): void {
  const services = useServices();
  useEffect(() => subscribeToWidgetChanges(services), [services]);
}
