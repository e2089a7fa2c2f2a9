import {
  authRoutes,
  type PasswordCredentials,
  type SignedIn,
  type SignUp,
  type VerificationResult,
} from '@rackmates/core/models/auth';
import { getServices } from '../../services/appServices';
import { useSignInStore } from '../../stores/account/signInStore';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { startAccountSession } from './accountLifecycle';

async function completeSignIn(response: SignedIn): Promise<void> {
  await startAccountSession(response);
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
