import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
  passwordSchema,
} from '@rackmates/core/models/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { SubmitButton, Text } from '../ui';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

const codeFormSchema = z.object({ code: emailCodeSchema, password: z.string() });
const resetFormSchema = codeFormSchema.extend({ password: passwordSchema });

interface CodeFormProps {
  email: string;
  asksForPassword: boolean;
  onSubmit: (code: string, newPassword?: string) => Promise<void>;
}

export function CodeForm({ email, asksForPassword, onSubmit }: CodeFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(asksForPassword ? resetFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = useFormSubmit(
    form,
    ({ code, password }) => onSubmit(code, asksForPassword ? password : undefined),
    { wrong_code: 'code', expired_code: 'code' },
  );
  return (
    <AuthScreen
      title="Check your e-mail"
      message={
        <>
          We sent a code to <Text variant="bodyBold">{email}</Text>. It works for{' '}
          {EMAIL_CODE_LIFETIME_MINUTES} minutes.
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
