import type { ReactElement } from 'react';
import { Column, Icon, LoadingState, Text } from '../ui';

export interface ChartPlaceholderProps {
  isLoading?: boolean;
  /** Says how to get a first value. */
  emptyMessage?: string;
}

export function ChartPlaceholder({ isLoading, emptyMessage }: ChartPlaceholderProps): ReactElement {
  if (isLoading) return <LoadingState />;
  return (
    <Column fill gap="xs" align="center" justify="center">
      <Icon name="show-chart" color="textSecondary" />
      <Text variant="bodyBold">Nothing in this period</Text>
      {emptyMessage ? (
        <Text variant="caption" color="textSecondary" align="center">
          {emptyMessage}
        </Text>
      ) : null}
    </Column>
  );
}
