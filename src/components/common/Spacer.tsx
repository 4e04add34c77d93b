import { Column } from './Stack';

/** Pushes its siblings to the ends of their row or column. */
export function Spacer() {
  return <Column isFlexible />;
}
