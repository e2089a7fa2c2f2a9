import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailCodeSchema,
  passwordAttemptSchema,
  passwordSchema,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { changePassword } from '../actions/account/sessionActions';
import { CodeField } from '../components/auth/CodeField';
import { CODE_ERROR_MESSAGES, LINK_ERROR_MESSAGES } from '../components/auth/credentialErrors';
import { PasswordField } from '../components/auth/PasswordField';
import { ResendCodeButton } from '../components/auth/ResendCodeButton';
import { Screen, ScreenHeader, SubmitButton, Text } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { goBack } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getCurrentUser } from '../stores/account/authStore';

const baseSchema = z.object({
  password: passwordSchema,
  currentPassword: z.string(),
  code: z.string(),
  linkToken: z.string(),
});

/** Keyed by the field that authenticates the change. */
const FORM_SCHEMAS = {
  none: baseSchema,
  linkToken: baseSchema,
  currentPassword: baseSchema.extend({ currentPassword: passwordAttemptSchema }),
  code: baseSchema.extend({ code: emailCodeSchema }),
};

const ERROR_MESSAGES = {
  none: { wrong_credentials: 'You already have a password. Enter it to change it.' },
  linkToken: LINK_ERROR_MESSAGES,
  currentPassword: {
    wrong_credentials: "That isn't your current password.",
    rate_limited: 'Too many wrong passwords were tried. Use a code instead.',
  },
  code: CODE_ERROR_MESSAGES,
};

export function ChangePasswordScreen({ params }: ScreenProps<'ChangePassword'>): ReactElement {
  const [{ email, hasPassword }] = useState(getCurrentUser);
  const linkToken = params?.linkToken ?? '';
  const defaultField = hasPassword ? 'currentPassword' : 'none';
  const [credentialField, setCredentialField] = useState<keyof typeof FORM_SCHEMAS>(
    linkToken ? 'linkToken' : defaultField,
  );
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[credentialField]),
    defaultValues: { password: '', currentPassword: '', code: '', linkToken },
  });
  const submit = useFormSubmit(
    form,
    ({ password, ...credentials }, unconfirmedValues) =>
      changePassword(
        {
          password,
          ...(credentialField !== 'none' && { [credentialField]: credentials[credentialField] }),
        },
        unconfirmedValues,
      ).then(goBack, (error: unknown) => {
        // The account may have a password that this device has not learnt of.
        if (error instanceof ApiError && error.code === 'wrong_credentials')
          setCredentialField('currentPassword');
        throw error;
      }),
    credentialField === 'code'
      ? { wrong_code: 'code', expired_code: 'code' }
      : { wrong_credentials: 'currentPassword' },
    ERROR_MESSAGES[credentialField],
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
      {credentialField !== 'none' && (
        <ResendCodeButton
          email={email}
          label={credentialField === 'currentPassword' ? 'Forgot it? E-mail me a code' : undefined}
          onSent={showCodeField}
        />
      )}
    </Screen>
  );
}
