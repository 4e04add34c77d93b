import type { NavigatorScreenParams } from '@react-navigation/native';

import { BACKUP_ROUTES, type BackupRouteParams } from '@/app/backup/routes';
import { CALENDAR_ROUTES, type CalendarRouteParams } from '@/app/calendar/routes';
import { CAPTURE_ROUTES, type CaptureRouteParams } from '@/app/capture/routes';
import { DETAIL_ROUTES, type DetailRouteParams } from '@/app/detail/routes';
import { EDITOR_ROUTES, type EditorRouteParams } from '@/app/editor/routes';
import { FEED_SECTIONS, type FeedSectionParams } from '@/app/feed/routes';
import { FOOD_ROUTES, type FoodRouteParams } from '@/app/foods/routes';
import { MEAL_SECTIONS, type MealSectionParams } from '@/app/meals/routes';
import { PERSON_SECTIONS, type PersonSectionParams } from '@/app/persons/routes';
import { PLANNER_SECTIONS, type PlannerSectionParams } from '@/app/planner/routes';
import {
  RECIPE_SECTIONS,
  type RecipeSectionParams,
  RECIPE_ROUTES,
  type RecipeRouteParams,
} from '@/app/recipes/routes';
import {
  ROUTINE_SECTIONS,
  type RoutineSectionParams,
  ROUTINE_ROUTES,
  type RoutineRouteParams,
} from '@/app/routines/routes';
import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';
import { SEARCH_SECTIONS, type SearchSectionParams } from '@/app/search/routes';
import {
  SETTINGS_ROUTES,
  type SettingsRouteParams,
  SETTINGS_SECTIONS,
  type SettingsSectionParams,
} from '@/app/settings/routes';
import { SYNC_ROUTES, type SyncRouteParams } from '@/app/sync/routes';
import { TAG_SECTIONS, type TagSectionParams } from '@/app/tagTree/routes';
import {
  TRACK_ROUTES,
  TRACK_SECTIONS,
  type TrackRouteParams,
  type TrackSectionParams,
} from '@/app/track/routes';

type FeatureSectionParams = FeedSectionParams &
  RoutineSectionParams &
  TagSectionParams &
  PlannerSectionParams &
  PersonSectionParams &
  MealSectionParams &
  TrackSectionParams &
  RecipeSectionParams &
  SearchSectionParams &
  SettingsSectionParams;

type FeatureRouteParams = DetailRouteParams &
  SettingsRouteParams &
  BackupRouteParams &
  SyncRouteParams &
  RoutineRouteParams &
  RecipeRouteParams &
  FoodRouteParams &
  TrackRouteParams &
  CalendarRouteParams &
  CaptureRouteParams &
  EditorRouteParams;

export type SectionName = keyof FeatureSectionParams;

export type SectionParams = FeatureSectionParams & { More: undefined };

export type StackParams = FeatureRouteParams & { Sections: NavigatorScreenParams<SectionParams> };

/** In sidebar order. */
export const SECTIONS: SectionTable<FeatureSectionParams> = {
  ...FEED_SECTIONS,
  ...PLANNER_SECTIONS,
  ...MEAL_SECTIONS,
  ...TRACK_SECTIONS,
  ...SEARCH_SECTIONS,
  ...TAG_SECTIONS,
  ...RECIPE_SECTIONS,
  ...PERSON_SECTIONS,
  ...ROUTINE_SECTIONS,
  ...SETTINGS_SECTIONS,
};

export const ROUTES: RouteTable<FeatureRouteParams> = {
  ...DETAIL_ROUTES,
  ...EDITOR_ROUTES,
  ...SETTINGS_ROUTES,
  ...BACKUP_ROUTES,
  ...SYNC_ROUTES,
  ...ROUTINE_ROUTES,
  ...RECIPE_ROUTES,
  ...FOOD_ROUTES,
  ...TRACK_ROUTES,
  ...CALENDAR_ROUTES,
  ...CAPTURE_ROUTES,
};

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

/** The sections that have a tab on a phone. The others are listed under More. */
export const TAB_SECTION_NAMES: readonly SectionName[] = ['Feed', 'Planner', 'Meals', 'Track'];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
