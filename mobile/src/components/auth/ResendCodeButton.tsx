import type { ReactElement } from 'react';
import { requestCode } from '../../actions/account/signIn';
import { showToast } from '../../stores/overlays/toastStore';
import { Button } from '../ui';

interface ResendCodeButtonProps {
  email: string;
  label?: string;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  label = 'Send a new code',
  onSent,
}: ResendCodeButtonProps): ReactElement {
  async function resendCode(): Promise<void> {
    await requestCode(email);
    onSent();
    showToast({ message: `Code sent to ${email}` });
  }
  return <Button label={label} variant="link" size="medium" onPress={resendCode} />;
}
