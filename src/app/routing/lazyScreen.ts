import { lazy, type FunctionComponent } from 'react';

type PropsOf<Component> = Component extends (props: infer Props) => unknown ? Props : never;

/** Loads the component exported as `exportName` when it is first shown. */
export function createLazyScreen<Module, Name extends keyof Module>(
  loadModule: () => Promise<Module>,
  exportName: Name,
): FunctionComponent<PropsOf<Module[Name]>> {
  type Component = FunctionComponent<PropsOf<Module[Name]>>;
  return lazy<Component>(async () => ({ default: (await loadModule())[exportName] as Component }));
}
