import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../components/ui';
import { goBack, replaceScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCurrentUser } from '../stores/account/authStore';

/** Opens in place of `EmailLinkScreen` on a device that is signed in. */
export function SignedInLinkScreen({ params }: ScreenProps<'SignedInLink'>): ReactElement {
  const { email } = useCurrentUser();
  const linkToken = params?.email === email ? params.linkToken : undefined;
  return (
    <Screen>
      <EmptyState
        icon="lock"
        title="You're already signed in"
        message={
          linkToken === undefined
            ? `This link isn't for ${email}. To use it, sign out in Settings and open it again.`
            : 'You can use this link to choose a new password.'
        }
      >
        {linkToken !== undefined && (
          <Button
            label="Choose a new password"
            onPress={() => replaceScreen('ChangePassword', { linkToken })}
          />
        )}
        <Button label="Close" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
