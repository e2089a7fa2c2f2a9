import type { ReactElement, ReactNode } from 'react';
import { Column } from './Flex';
import { Text } from './Text';

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled group of controls, on a screen or in a sheet. */
export function FormSection({ title, children }: FormSectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
