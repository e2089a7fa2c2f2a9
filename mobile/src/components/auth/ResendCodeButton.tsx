import type { ReactElement } from 'react';
import { requestCode } from '../../actions/account/signIn';
import { showToast } from '../../stores/overlays/toastStore';
import { Button } from '../ui';

interface ResendCodeButtonProps {
  email: string;
  label?: string;
  isMainAction?: boolean;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  label = 'Send a new code',
  isMainAction,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  async function resendCode(): Promise<void> {
    const isSent = await requestCode(email);
    onSent();
    if (isSent) showToast({ message: `Code sent to ${email}` });
  }
  return (
    <Button
      label={label}
      {...(!isMainAction && { variant: 'link', size: 'medium' })}
      onPress={resendCode}
    />
  );
}
