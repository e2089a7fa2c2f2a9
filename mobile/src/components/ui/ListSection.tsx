import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled card of list rows. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
});
