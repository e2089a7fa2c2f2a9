import { zodResolver } from '@hookform/resolvers/zod';
import { passwordCredentialsSchema } from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signInWithPassword } from '../actions/account/signIn';
import { startCodeEntry } from '../actions/account/startCodeEntry';
import { AuthScreen } from '../components/auth/AuthScreen';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { SIGN_IN_METHOD_OPTIONS, type SignInMethod } from '../components/auth/signInMethods';
import { Button, ChipGroup, SubmitButton } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { openScreen } from '../navigation/routes/navigation';

const codeRequestSchema = passwordCredentialsSchema.extend({ password: z.string() });

export function SignInScreen(): ReactElement {
  const [method, setMethod] = useState<SignInMethod>('code');
  const usesPassword = method === 'password';
  const form = useForm({
    resolver: zodResolver(usesPassword ? passwordCredentialsSchema : codeRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = useFormSubmit(
    form,
    (values) =>
      usesPassword ? signInWithPassword(values) : startCodeEntry(values.email, 'sign-in'),
    { wrong_credentials: 'password' },
    { rate_limited: 'Too many wrong passwords were tried. Sign in with a code instead.' },
  );
  return (
    <AuthScreen
      title="Welcome back"
      message="Sign in with a one-time code or your password."
      footer={<SubmitButton label={usesPassword ? 'Sign in' : 'Send code'} submit={submit} />}
    >
      <ChipGroup
        label="Sign-in method"
        options={SIGN_IN_METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submit.submitForm}
      />
      {usesPassword && (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            onSubmitEditing={submit.submitForm}
          />
          <Button
            label="Forgot your password?"
            variant="link"
            size="medium"
            onPress={() => openScreen('ResetPassword')}
          />
        </>
      )}
    </AuthScreen>
  );
}
