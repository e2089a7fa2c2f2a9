import {
  authRoutes,
  type PasswordCredentials,
  type SignedIn,
  type SignUp,
  type VerificationResult,
} from '@rackmates/core/models/auth';
import { create } from 'zustand';
import { getServices } from '../services/appServices';
import { getDeviceTimeZone } from '../utils/timeZone';
import { openAccount } from './accountLifecycle';

interface SignInState {
  /** The address as last typed, so that it follows the user between screens. */
  typedEmail: string;
  /** The address to which the latest code was sent. */
  codeEmail: string | null;
  signUpToken: string | null;
}

/** Held in memory rather than in screen parameters, which become part of a link. */
export const useSignInStore = create<SignInState>(() => ({
  typedEmail: '',
  codeEmail: null,
  signUpToken: null,
}));

async function completeSignIn(response: SignedIn): Promise<void> {
  await openAccount(response);
  useSignInStore.setState(useSignInStore.getInitialState());
}

export async function requestCode(email: string): Promise<void> {
  await getServices().apiClient.request(authRoutes.requestCode, { body: { email } });
}

/** With `password`, also replaces the password of the account. */
export async function verifyCode(
  email: string,
  code: string,
  password?: string,
): Promise<VerificationResult['status']> {
  const { apiClient } = getServices();
  const result = await (password === undefined
    ? apiClient.request(authRoutes.verifyCode, { body: { email, code } })
    : apiClient.request(authRoutes.resetPassword, { body: { email, code, password } }));
  if (result.status === 'signedIn') await completeSignIn(result);
  else useSignInStore.setState({ signUpToken: result.signUpToken });
  return result.status;
}

export async function signInWithPassword(body: PasswordCredentials): Promise<void> {
  await completeSignIn(await getServices().apiClient.request(authRoutes.signIn, { body }));
}

export async function signUp(values: Omit<SignUp, 'timeZone'>): Promise<void> {
  const body = { ...values, timeZone: getDeviceTimeZone() };
  await completeSignIn(await getServices().apiClient.request(authRoutes.signUp, { body }));
}
