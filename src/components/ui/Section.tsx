import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {title}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}
