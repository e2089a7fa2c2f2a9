import {
  authRoutes,
  type EmailCredentials,
  type PasswordCredentials,
  type SignedIn,
  type SignUp,
  type VerificationResult,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { getServices } from '../../services/appServices';
import { useSignInStore } from '../../stores/account/signInStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getDeviceName } from '../../utils/deviceName';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { startAccountSession } from './accountLifecycle';
import { retryWithPasswords, type UnconfirmedPasswords } from './passwordRetry';
import { sendPasswordChange } from './sessionActions';

async function completeSignIn(response: SignedIn): Promise<void> {
  await startAccountSession(response);
  useSignInStore.setState(useSignInStore.getInitialState());
}

/** Returns whether a mail was sent. A spent budget is no failure, because an earlier mail is still valid. */
export async function requestCode(email: string): Promise<boolean> {
  try {
    await getServices().apiClient.callRoute(authRoutes.requestCode, { body: { email } });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'rate_limited') throw error;
    showToast({ message: 'Too many codes for now. Use our latest e-mail, or wait a few minutes.' });
    return false;
  }
}

function sendVerification(
  credentials: EmailCredentials,
  password: string | undefined,
): Promise<VerificationResult> {
  const { callRoute } = getServices().apiClient;
  const body = { ...credentials, deviceName: getDeviceName() };
  if ('linkToken' in body) return callRoute(authRoutes.verifyLink, { body: { ...body, password } });
  return password === undefined
    ? callRoute(authRoutes.verifyCode, { body })
    : callRoute(authRoutes.resetPassword, { body: { ...body, password } });
}

/** Signs in, or stores the sign-up token of an address that has no account. */
export async function verifyEmail(
  credentials: EmailCredentials,
  newPassword?: string,
): Promise<VerificationResult['status']> {
  const result = await sendVerification(credentials, newPassword);
  if (result.status === 'signedIn') await completeSignIn(result);
  else useSignInStore.setState({ codeEmail: credentials.email, signUpToken: result.signUpToken });
  return result.status;
}

/** As `verifyEmail`, and replaces the password of the account. */
export async function resetPassword(
  credentials: EmailCredentials,
  password: string,
  unconfirmedPasswords: UnconfirmedPasswords,
): Promise<VerificationResult['status']> {
  async function resetWithPassword(currentPassword: string): Promise<'signedIn'> {
    await signInWithPassword({ email: credentials.email, password: currentPassword });
    if (currentPassword === password) return 'signedIn';
    await sendPasswordChange({ password, currentPassword }).catch((error: unknown) => {
      // Signing in has closed the form that would show the failure.
      showToast({ message: 'Your password may still be the one you entered first.' });
      throw error;
    });
    return 'signedIn';
  }
  const status = await retryWithPasswords(
    verifyEmail(credentials, password),
    unconfirmedPasswords,
    resetWithPassword,
  );
  if (status === 'signedIn') showToast({ message: 'Password saved' });
  return status;
}

export async function signInWithPassword(credentials: PasswordCredentials): Promise<void> {
  const body = { ...credentials, deviceName: getDeviceName() };
  await completeSignIn(await getServices().apiClient.callRoute(authRoutes.signIn, { body }));
}

export async function signUp(values: Omit<SignUp, 'timeZone'>): Promise<void> {
  const body = { ...values, timeZone: getDeviceTimeZone(), deviceName: getDeviceName() };
  await completeSignIn(await getServices().apiClient.callRoute(authRoutes.signUp, { body }));
}
