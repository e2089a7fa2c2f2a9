import { openScreen } from '../../navigation/actions';
import type { CodePurpose } from '../../navigation/screens/accountScreens';
import { requestCode, useSignInStore } from '../../stores/signInStore';

/** Mails a code and opens the screen that asks for it. */
export async function startCodeEntry(email: string, purpose: CodePurpose): Promise<void> {
  await requestCode(email);
  useSignInStore.setState({ codeEmail: email, signUpToken: null });
  openScreen('EmailCode', { purpose });
}
