import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WelcomeFeatures } from '../components/auth/WelcomeFeatures';
import { WelcomeHero } from '../components/auth/WelcomeHero';
import { Button, Column, Notice, Screen, Text } from '../components/ui';
import { useSessionRevocation } from '../hooks/useSessionRevocation';
import { openScreen } from '../navigation/actions';
import { useAuthStore } from '../stores/authStore';

export default function WelcomeScreen(): ReactElement {
  const isSessionExpired = useAuthStore((state) => state.isSessionExpired);
  useSessionRevocation();
  const footer = (
    <>
      {isSessionExpired && <Notice message="You were signed out. Sign in to continue." />}
      <Button label="Create account" onPress={() => openScreen('CreateAccount')} />
      <Button label="Sign in" variant="secondary" onPress={() => openScreen('SignIn')} />
      <Text variant="caption" color="textSecondary" align="center">
        Free, with no ads and no tracking.
      </Text>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="xs" justify="center" style={styles.content}>
        <WelcomeHero />
        <Text role="heading" variant="display" align="center">
          Rackmates
        </Text>
        <Text variant="heading" color="textSecondary" align="center">
          Get stronger with your friends
        </Text>
        <WelcomeFeatures />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
