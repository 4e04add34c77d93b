import { Text, type TextProps } from './Text';

/** Secondary text: context lines, hints and metadata. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="secondaryText" {...props} />;
}
