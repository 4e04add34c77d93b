import type { LucideIcon } from 'lucide-react-native';
import type { FunctionComponent } from 'react';

export type ScreenProps<Params> = { route: { params: Params } };

export type RouteDefinition<Params> = {
  /** The address, after `daystrand://` or the browser's origin. It never holds user text. */
  path: string;
  /** The window title. It never holds user text. */
  title: string;
  component: FunctionComponent<ScreenProps<Params>>;
  /** The name of the section beneath this screen when a link opens it. Defaults to the feed. */
  section?: string;
};

export type SectionDefinition<Params> = RouteDefinition<Params> & {
  icon: LucideIcon;
  /** Shown under the title in the More list. */
  description?: string;
  /** Makes the section a list beside its detail on wide screens. Shown until a detail opens. */
  detailPlaceholder?: string;
};

/** Route parameters can come from a link, so they are strings that the screen must validate. */
export type RouteTable<ParamList> = { [Name in keyof ParamList]: RouteDefinition<ParamList[Name]> };

/** Sections are the destinations of the tab bar and sidebar. */
export type SectionTable<ParamList> = {
  [Name in keyof ParamList]: SectionDefinition<ParamList[Name]>;
};

/** The props of a navigator's `Screen` for each of `routes`. */
export function listScreenConfigs(routes: Record<string, RouteDefinition<never>>) {
  return Object.entries(routes).map(([name, { component, title }]) => ({
    name,
    // Each route table has already matched its components with their parameters.
    component: component as FunctionComponent<object>,
    options: { title },
  }));
}
