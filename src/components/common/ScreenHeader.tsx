import type { ReactNode } from 'react';

import { Caption } from './Caption';
import { Column, Row } from './Stack';
import { Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  /** One line of context: a string, or nested `Text`. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps) {
  return (
    <Row gap="medium">
      <Column gap="none" isFlexible>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing}
    </Row>
  );
}
