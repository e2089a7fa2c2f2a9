import {
  authRoutes,
  SESSION_IDLE_LIMIT_DAYS,
  type SignedInDevice,
} from '@rackmates/core/models/auth';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import type { ReactElement } from 'react';
import { confirmDeviceSignOut } from '../actions/account/sessionActions';
import { SignOutRow } from '../components/settings/SignOutRow';
import {
  Button,
  ListRow,
  ListSection,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import { useNow } from '../hooks/time/useNow';
import { formatShortDate } from '../utils/format';

export function SignedInDevicesScreen(): ReactElement {
  const query = useApiQuery(authRoutes.listDevices, {});
  const now = useNow(HOUR_MS);

  function renderDevice({
    id,
    isCurrent,
    lastUsedAt,
    name,
    signedInAt,
  }: SignedInDevice): ReactElement {
    const title = name ?? 'Unnamed device';
    const signInText = `Signed in ${formatShortDate(signedInAt, now)}`;
    const signOutDevice = async (): Promise<void> => {
      if (await confirmDeviceSignOut(id, title)) await query.refetch();
    };
    return (
      <ListRow
        key={id}
        icon="smartphone"
        title={title}
        subtitle={
          isCurrent ? signInText : `${signInText}\nLast used ${formatShortDate(lastUsedAt, now)}`
        }
        trailing={
          !isCurrent && (
            <Button
              label="Sign out"
              aria-label={`Sign out ${title}`}
              variant="tonal"
              size="pill"
              onPress={signOutDevice}
            />
          )
        }
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Signed-in devices" />}>
      <QueryState query={query}>
        {({ devices }) => (
          <>
            <ListSection title="This device">
              {devices.filter(({ isCurrent }) => isCurrent).map(renderDevice)}
              <SignOutRow />
            </ListSection>
            <ListSection title="Other devices">
              {devices.filter(({ isCurrent }) => !isCurrent).map(renderDevice)}
              {devices.length === 1 && <ListRow title="You aren't signed in anywhere else" />}
            </ListSection>
            <Text color="textSecondary">
              Don&apos;t recognise a device? Sign it out and change your password. A device is
              signed out after {SESSION_IDLE_LIMIT_DAYS} days without use.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
