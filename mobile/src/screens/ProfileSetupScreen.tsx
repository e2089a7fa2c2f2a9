import { useState, type ReactElement } from 'react';
import { ProfileSetupForm } from '../components/auth/ProfileSetupForm';
import { RedirectToWelcome } from '../components/auth/RedirectToWelcome';
import { useSignInStore } from '../stores/account/signInStore';

export function ProfileSetupScreen(): ReactElement {
  const [{ codeEmail, signUpToken }] = useState(useSignInStore.getState);
  return codeEmail === null || signUpToken === null ? (
    <RedirectToWelcome />
  ) : (
    <ProfileSetupForm email={codeEmail} signUpToken={signUpToken} />
  );
}
