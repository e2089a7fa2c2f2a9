import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSessionRevocation } from '../components/auth/useSessionRevocation';
import { WelcomeFeatures } from '../components/auth/WelcomeFeatures';
import { WelcomeHero } from '../components/auth/WelcomeHero';
import { Button, Column, Notice, Screen, Text } from '../components/ui';
import { openScreen } from '../navigation/routes/navigation';
import { USER_MESSAGE_BY_ERROR_CODE } from '../services/errorMessages';
import { useAuthStore, type CloseReason } from '../stores/account/authStore';

const NOTICES_BY_CLOSE_REASON: Record<CloseReason, string | null> = {
  signOut: null,
  sessionExpired: 'You were signed out. Sign in to continue.',
  accountDeleted: USER_MESSAGE_BY_ERROR_CODE.account_deleted,
};

export function WelcomeScreen(): ReactElement {
  const notice = useAuthStore(
    ({ closeReason }) => closeReason && NOTICES_BY_CLOSE_REASON[closeReason],
  );
  useSessionRevocation();
  const footer = (
    <>
      {notice !== null && <Notice message={notice} />}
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
