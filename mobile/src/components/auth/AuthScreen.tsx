import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '../../navigation/routes/navigation';
import { sizes, spacing } from '../../theme';
import { Column, IconButton, Logo, Row, Screen, Text } from '../ui';

interface AuthScreenProps {
  title: string;
  message: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout of each step between Welcome and Home. */
export function AuthScreen({ title, message, footer, children }: AuthScreenProps): ReactElement {
  const header = (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      <Logo size={sizes.avatar} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
