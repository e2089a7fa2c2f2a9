import { ListRow, ListSection } from '@rackmates/mobile/src/components/ui';
import type { ReactElement } from 'react';
import { TEST_EMAILS, TEST_PASSWORD } from '../../seed/testLogins';
import { SERVER_URL } from '../devServerClient';

export function AccountSection(): ReactElement {
  return (
    <ListSection title="Accounts">
      <ListRow
        icon="key"
        title={`Test logins, password "${TEST_PASSWORD}"`}
        subtitle={TEST_EMAILS.join('\n')}
      />
      <ListRow
        icon="inbox"
        title="Mail inbox"
        subtitle="Sign-in codes and reports"
        onPress={() => window.open(`${SERVER_URL}/dev/inbox`)}
      />
    </ListSection>
  );
}
