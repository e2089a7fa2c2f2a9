import { openScreen } from '../../navigation/routes/navigation';
import { useSignInStore, type CodePurpose } from '../../stores/account/signInStore';
import { requestCode } from './signIn';

/** Mails a code and opens the screen that asks for it. */
export async function startCodeEntry(email: string, purpose: CodePurpose): Promise<void> {
  await requestCode(email);
  useSignInStore.setState({ codeEmail: email, codePurpose: purpose, signUpToken: null });
  openScreen('EmailCode', { purpose });
}
