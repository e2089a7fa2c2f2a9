import type { ReactElement, ReactNode } from 'react';
import { Card, Text } from '../ui';

export function GuideSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="overline" color="accent">
        {title}
      </Text>
      {children}
    </Card>
  );
}
