import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
  passwordSchema,
  type VerificationResult,
} from '@rackmates/core/models/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { resetPassword, verifyEmail } from '../../actions/account/signIn';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { SubmitButton, Text } from '../ui';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { CODE_ERROR_MESSAGES } from './credentialErrors';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

const codeFormSchema = z.object({ code: emailCodeSchema, password: z.string() });
const resetFormSchema = codeFormSchema.extend({ password: passwordSchema });

interface CodeFormProps {
  email: string;
  asksForPassword: boolean;
  onVerified?: (status: VerificationResult['status']) => void;
}

export function CodeForm({ email, asksForPassword, onVerified }: CodeFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(asksForPassword ? resetFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = useFormSubmit(
    form,
    ({ code, password }, unconfirmedValues) =>
      (asksForPassword
        ? resetPassword({ email, code }, password, unconfirmedValues)
        : verifyEmail({ email, code })
      ).then(onVerified),
    { wrong_code: 'code', expired_code: 'code' },
    CODE_ERROR_MESSAGES,
  );
  return (
    <AuthScreen
      title="Check your e-mail"
      message={
        <>
          We sent a code to <Text variant="bodyBold">{email}</Text>. It works for{' '}
          {EMAIL_CODE_LIFETIME_MINUTES} minutes, and so does the link beside it.
        </>
      }
      footer={
        <SubmitButton label={asksForPassword ? 'Save password' : 'Continue'} submit={submit} />
      }
    >
      <CodeField
        control={form.control}
        name="code"
        onComplete={asksForPassword ? () => form.setFocus('password') : submit.submitForm}
      />
      {asksForPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          isNew
          onSubmitEditing={submit.submitForm}
        />
      )}
      <ResendCodeButton email={email} onSent={() => form.resetField('code')} />
    </AuthScreen>
  );
}
