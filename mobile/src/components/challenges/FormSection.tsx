import type { ReactElement, ReactNode } from 'react';
import { Column, Text } from '../ui';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
