import { useEffect, useState, type FunctionComponent } from 'react';

import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { LoadFailure } from '@/components/common/QueryView';

type PropsOf<Component> = Component extends (props: infer Props) => unknown
  ? Props & object
  : never;

const loadersByScreen = new WeakMap<object, () => Promise<unknown>>();

/** Loads a screen from `createLazyScreen` ahead of use, so that its first render is complete. */
export async function preloadScreen(screen: FunctionComponent<never>): Promise<void> {
  await loadersByScreen.get(screen)?.();
}

/**
 * Loads the component exported as `exportName` when it is first shown. `React.lazy` is not used,
 * because React keeps a Suspense fallback on screen for at least 300 ms.
 */
export function createLazyScreen<Module, Name extends keyof Module>(
  loadModule: () => Promise<Module>,
  exportName: Name,
): FunctionComponent<PropsOf<Module[Name]>> {
  type Screen = FunctionComponent<PropsOf<Module[Name]>>;
  const cache: { Component?: Screen } = {};

  async function loadComponent() {
    cache.Component = (await loadModule())[exportName] as Screen;
    return { ...cache, hasFailed: false };
  }

  function LazyScreen(props: PropsOf<Module[Name]>) {
    const [{ Component, hasFailed }, setState] = useState({ ...cache, hasFailed: false });
    const isLoading = !Component && !hasFailed;

    useEffect(() => {
      if (isLoading) loadComponent().then(setState, () => setState({ hasFailed: true }));
    }, [isLoading]);

    if (Component) return <Component {...props} />;
    return hasFailed ? (
      <LoadFailure onRetry={() => setState({ hasFailed: false })} />
    ) : (
      <LoadingIndicator />
    );
  }

  loadersByScreen.set(LazyScreen, loadComponent);
  return LazyScreen;
}
