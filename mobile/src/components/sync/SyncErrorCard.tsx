import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Icon, Row, Text, type IconName } from '../ui';

interface SyncErrorCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** What the user can do about it. */
  children: ReactNode;
}

export function SyncErrorCard({
  icon,
  title,
  message,
  children,
}: SyncErrorCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon name={icon} color="error" />
        <Column fill gap="xs">
          <Text variant="bodyBold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
