import type { ReactElement, ReactNode } from 'react';
import { Column, Text } from '../../ui';

export function SheetSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
