import { openScreen } from '../../navigation/routes/navigation';
import type { CodePurpose } from '../../navigation/routes/screenParams';
import { useSignInStore } from '../../stores/account/signInStore';
import { requestCode } from './signIn';

/** Mails a code and opens the screen that asks for it. */
export async function startCodeEntry(email: string, purpose: CodePurpose): Promise<void> {
  await requestCode(email);
  useSignInStore.setState({ codeEmail: email, signUpToken: null });
  openScreen('EmailCode', { purpose });
}
