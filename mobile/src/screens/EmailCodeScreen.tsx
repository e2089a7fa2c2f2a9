import type { VerificationResult } from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import { CodeForm } from '../components/auth/CodeForm';
import { RedirectToWelcome } from '../components/auth/RedirectToWelcome';
import { Button, EmptyState, Screen } from '../components/ui';
import { goBack, replaceScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useSignInStore } from '../stores/account/signInStore';
import { showToast } from '../stores/overlays/toastStore';

export function EmailCodeScreen({ params: { purpose } }: ScreenProps<'EmailCode'>): ReactElement {
  const [{ codeEmail }] = useState(useSignInStore.getState);
  const [hasNoAccount, setHasNoAccount] = useState(false);
  if (codeEmail === null) return <RedirectToWelcome />;

  const showResult = (status: VerificationResult['status']): void => {
    if (status === 'noAccount') {
      return purpose === 'sign-up' ? replaceScreen('ProfileSetup') : setHasNoAccount(true);
    }
    if (purpose === 'sign-up')
      showToast({ message: "You already had an account, so you're signed in." });
  };

  if (!hasNoAccount) {
    return (
      <CodeForm
        email={codeEmail}
        asksForPassword={purpose === 'reset-password'}
        onVerified={showResult}
      />
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="person-search"
        title="No account for this e-mail"
        message={`The code was right, but ${codeEmail} has no Rackmates account. You can create one now, without another code.`}
      >
        <Button label="Create account" onPress={() => replaceScreen('ProfileSetup')} />
        <Button label="Use another e-mail" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
