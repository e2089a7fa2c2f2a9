import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailCodeSchema,
  passwordAttemptSchema,
  passwordSchema,
} from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { changePassword } from '../actions/account/sessionActions';
import { CodeField } from '../components/auth/CodeField';
import { PasswordField } from '../components/auth/PasswordField';
import { ResendCodeButton } from '../components/auth/ResendCodeButton';
import { Screen, ScreenHeader, SubmitButton, Text } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { goBack } from '../navigation/routes/navigation';
import { getCurrentUser } from '../stores/account/authStore';

const baseSchema = z.object({
  password: passwordSchema,
  currentPassword: z.string(),
  code: z.string(),
});

/** Keyed by the field that authenticates the change. */
const FORM_SCHEMAS = {
  none: baseSchema,
  currentPassword: baseSchema.extend({ currentPassword: passwordAttemptSchema }),
  code: baseSchema.extend({ code: emailCodeSchema }),
};

export function ChangePasswordScreen(): ReactElement {
  const [{ email, hasPassword }] = useState(getCurrentUser);
  const [credentialField, setCredentialField] = useState<keyof typeof FORM_SCHEMAS>(
    hasPassword ? 'currentPassword' : 'none',
  );
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[credentialField]),
    defaultValues: { password: '', currentPassword: '', code: '' },
  });
  const submit = useFormSubmit(
    form,
    ({ password, ...credentials }) =>
      changePassword({
        password,
        ...(credentialField !== 'none' && { [credentialField]: credentials[credentialField] }),
      }).then(goBack),
    { wrong_credentials: 'currentPassword', wrong_code: 'code', expired_code: 'code' },
    { wrong_credentials: "That isn't your current password." },
  );
  const focusPassword = (): void => form.setFocus('password');

  function showCodeField(): void {
    setCredentialField('code');
    form.resetField('code');
  }

  return (
    <Screen
      header={<ScreenHeader title={hasPassword ? 'Change password' : 'Set a password'} />}
      footer={<SubmitButton label="Save password" submit={submit} />}
    >
      <Text color="textSecondary">
        Saving signs you out on your other devices. You can still sign in with a code.
      </Text>
      {credentialField === 'currentPassword' && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          onSubmitEditing={focusPassword}
        />
      )}
      {credentialField === 'code' && (
        <CodeField control={form.control} name="code" onComplete={focusPassword} />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit.submitForm}
      />
      {hasPassword && (
        <ResendCodeButton
          email={email}
          label={credentialField === 'code' ? undefined : 'Forgot it? E-mail me a code'}
          onSent={showCodeField}
        />
      )}
    </Screen>
  );
}
