import type { ReactElement } from 'react';
import { CodeRequestForm } from '../components/auth/CodeRequestForm';

export function ResetPasswordScreen(): ReactElement {
  return (
    <CodeRequestForm
      title="Reset your password"
      message="We'll e-mail you a code, and then you choose a new password. Your other devices are signed out."
      purpose="reset-password"
    />
  );
}
