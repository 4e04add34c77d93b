/** iOS and Android move focus between screens themselves. */
export function FocusAnchor(_props: { isActive: boolean }) {
  return null;
}
