import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
  passwordAttemptSchema,
} from '@rackmates/core/models/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { changeEmail } from '../../actions/account/sessionActions';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { goBack } from '../../navigation/routes/navigation';
import { Button, Screen, ScreenHeader, SubmitButton, Text } from '../ui';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import type { SignInMethod } from './signInMethods';

const baseSchema = z.object({
  code: emailCodeSchema,
  currentCode: z.string(),
  currentPassword: z.string(),
});
const FORM_SCHEMAS = {
  code: baseSchema.extend({ currentCode: emailCodeSchema }),
  password: baseSchema.extend({ currentPassword: passwordAttemptSchema }),
};

interface EmailChangeFormProps {
  email: string;
  currentEmail: string;
  method: SignInMethod;
  /** Returns to the step that sends the codes. */
  onRestart: () => void;
}

export function EmailChangeForm({
  email,
  currentEmail,
  method,
  onRestart,
}: EmailChangeFormProps): ReactElement {
  const usesCode = method === 'code';
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[method]),
    defaultValues: { code: '', currentCode: '', currentPassword: '' },
  });
  const submit = useFormSubmit(
    form,
    ({ code, currentCode, currentPassword }) =>
      changeEmail({ email, code, ...(usesCode ? { currentCode } : { currentPassword }) }).then(
        goBack,
      ),
    {
      wrong_code: 'code',
      expired_code: 'code',
      wrong_current_code: 'currentCode',
      wrong_credentials: 'currentPassword',
      password_too_recent: 'currentPassword',
    },
    {
      wrong_credentials: "That isn't your password.",
      rate_limited: 'Too many wrong tries. Confirm the other way, or try again tomorrow.',
    },
  );
  return (
    <Screen
      header={<ScreenHeader title="Check your e-mail" />}
      footer={<SubmitButton label="Save e-mail" submit={submit} />}
    >
      <Text color="textSecondary">
        We sent a code to <Text variant="bodyBold">{email}</Text>
        {usesCode && ` and another to ${currentEmail}`}. A code works for{' '}
        {EMAIL_CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label="Code from the new address"
        onComplete={() => form.setFocus(usesCode ? 'currentCode' : 'currentPassword')}
      />
      {usesCode ? (
        <CodeField
          control={form.control}
          name="currentCode"
          label="Code from the current address"
          autoFocus={false}
          onComplete={submit.submitForm}
        />
      ) : (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Password"
          onSubmitEditing={submit.submitForm}
        />
      )}
      <Button label="Start again" variant="link" size="medium" onPress={onRestart} />
    </Screen>
  );
}
