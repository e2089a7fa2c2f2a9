import { signOut } from '@rackmates/mobile/src/actions/account/sessionActions';
import { signInWithPassword } from '@rackmates/mobile/src/actions/account/signIn';
import { Button, ListRow, ListSection, Row } from '@rackmates/mobile/src/components/ui';
import { useAuthStore } from '@rackmates/mobile/src/stores/account/authStore';
import type { ReactElement } from 'react';
import {
  getTestEmail,
  TEST_PASSWORD,
  TEST_USER_NAMES,
  type TestUserName,
} from '../../seed/testLogins';
import { SERVER_URL } from '../devServerClient';

async function switchUser(name: TestUserName): Promise<void> {
  if (useAuthStore.getState().status === 'signedIn') await signOut();
  await signInWithPassword({ email: getTestEmail(name), password: TEST_PASSWORD });
}

export function AccountSection(): ReactElement {
  return (
    <ListSection title="Accounts">
      <Row gap="xs" wrap>
        {TEST_USER_NAMES.map((name) => (
          <Button
            key={name}
            label={`Be ${name}`}
            variant="secondary"
            size="medium"
            onPress={() => switchUser(name)}
          />
        ))}
      </Row>
      <ListRow
        icon="inbox"
        title="Mail inbox"
        subtitle="Sign-in codes and reports"
        onPress={() => window.open(`${SERVER_URL}/dev/inbox`)}
      />
    </ListSection>
  );
}
