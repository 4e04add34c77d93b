import type { HomeWidgets } from '@/core/widgets/homeWidgets';

/** The desktop has no home screen. */
export const homeWidgets: HomeWidgets | null = null;
