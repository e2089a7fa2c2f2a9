import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" justify="center" style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={spacing.xxl} color="accent" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  icon: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { marginTop: spacing.md },
}));
