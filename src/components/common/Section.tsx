import type { ReactNode } from 'react';

import { Caption } from './Caption';
import { Column } from './Stack';
import { Text } from './Text';

type SectionProps = { title: string; description?: string; children: ReactNode };

export function Section({ title, description, children }: SectionProps) {
  return (
    <Column>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {description ? <Caption>{description}</Caption> : null}
      {children}
    </Column>
  );
}
