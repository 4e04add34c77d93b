import type { ReactNode } from 'react';

import { Caption } from './Caption';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A longer title is set in smaller type, so that more of it shows. */
const MAX_LARGE_TITLE_LENGTH = 45;

type ScreenHeaderProps = {
  title: string;
  /** One line of context: a string, or nested `Text`. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps) {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Row gap="medium">
      <Column gap="none" isFlexible>
        <Text
          variant={isLong ? 'heading' : 'title'}
          role="heading"
          aria-level={1}
          numberOfLines={isLong ? 5 : 3}
        >
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing}
    </Row>
  );
}
