import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text variant="caption" color="red" role="alert">
      {message}
    </Text>
  );
}
