import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useState } from 'react';

import { defineDashboardRead } from '@/app/dashboard/queries';
import { usePrefetcher, type ReadDefinition } from '@/app/data/usePrefetch';
import { ChecklistDetail } from '@/app/detail/EntryDetail';
import { MealDetailContent, MealDraftFields } from '@/app/meals/entrySlots';
import { defineMealPlanRead } from '@/app/meals/queries';
import { definePeriodPlanRead } from '@/app/planner/queries';
import { useDefaultPeriod } from '@/app/planner/usePeriodNavigation';
import { preloadScreen } from '@/app/routing/lazyScreen';
import { TAG_USAGE_READ } from '@/app/tagTree/tagUsageRead';
import { MarkdownInput } from '@/app/writing/MarkdownInput';
import { listWeekDays } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { SECTIONS, type SectionName } from './routes';

const PRELOAD_DELAY_MS = 1_000;

const PRELOADED_SCREENS = [
  ...Object.values(SECTIONS).map(({ component }) => component),
  MarkdownInput,
  ChecklistDetail,
  MealDraftFields,
  MealDetailContent,
];

async function preloadScreens(): Promise<void> {
  for (const screen of PRELOADED_SCREENS) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    await preloadScreen(screen);
  }
}

/**
 * Loads the main screens' code and data while the app is idle. Returns the sections that are then
 * ready to render out of sight, which makes their first opening as fast as a return to them.
 */
export function usePreloadedSections(): readonly string[] {
  const { today, firstWeekday } = useLocale();
  const isFocused = useIsFocused();
  const period = useDefaultPeriod();
  const prefetchRead = usePrefetcher();
  const [sectionNames, setSectionNames] = useState<SectionName[]>([]);

  const preloadSections = useEffectEvent(async (signal: AbortSignal) => {
    const firstReads: [SectionName, ReadDefinition<unknown>][] = [
      ['Planner', definePeriodPlanRead(period, firstWeekday)],
      ['Meals', defineMealPlanRead(listWeekDays(today, firstWeekday))],
      ['Track', defineDashboardRead({ today, firstWeekday })],
    ];
    if (sectionNames.length === firstReads.length) return;
    await preloadScreens();
    for (const [name, firstRead] of firstReads) {
      if (sectionNames.includes(name)) continue;
      await prefetchRead(firstRead);
      if (signal.aborted) return;
      // A transition renders in slices, between which input is handled.
      startTransition(() => setSectionNames((names) => [...names, name]));
    }
    await prefetchRead(TAG_USAGE_READ);
  });

  // Waits while an editor or a detail is in front, where the work would delay keystrokes.
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // A screen that fails to load here reports it when it is opened.
    const startPreload = () => void preloadSections(controller.signal).catch(() => undefined);
    const timer = setTimeout(startPreload, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isFocused]);

  return sectionNames;
}
