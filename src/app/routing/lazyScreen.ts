import { lazy, type FunctionComponent } from 'react';

/** Loads the component exported as `exportName` when it is first shown. */
export function createLazyScreen<Name extends string, Props extends object>(
  loadModule: () => Promise<Record<NoInfer<Name>, FunctionComponent<Props>>>,
  exportName: Name,
): FunctionComponent<Props> {
  return lazy<FunctionComponent<Props>>(async () => ({
    default: (await loadModule())[exportName],
  }));
}
