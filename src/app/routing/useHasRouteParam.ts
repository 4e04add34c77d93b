import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** Whether the top screen's parameter `name` is `value`. A list uses it to mark its open row. */
export function useHasRouteParam(name: string, value: string): boolean {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (listener) => container?.addListener('state', listener) ?? (() => undefined),
    () => Reflect.get(container?.getCurrentRoute()?.params ?? {}, name) === value,
  );
}
