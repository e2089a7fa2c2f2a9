import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, MIN_PASSWORD_AGE_DAYS } from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { requestCode } from '../actions/account/signIn';
import { EmailChangeForm } from '../components/auth/EmailChangeForm';
import { EMAIL_INPUT_PROPS, INVALID_EMAIL_MESSAGE } from '../components/auth/EmailField';
import { SIGN_IN_METHOD_OPTIONS, type SignInMethod } from '../components/auth/signInMethods';
import {
  ChipGroup,
  Column,
  FieldLabel,
  FormTextField,
  Screen,
  ScreenHeader,
  SubmitButton,
  Text,
} from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { getCurrentUser } from '../stores/account/authStore';

const METHOD_LABEL = "Confirm it's you";
const formSchema = z.object({ email: emailSchema });

export function ChangeEmailScreen(): ReactElement {
  const [{ email: currentEmail, hasPassword }] = useState(getCurrentUser);
  const [method, setMethod] = useState<SignInMethod>('code');
  const [newEmail, setNewEmail] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const submit = useFormSubmit(form, async ({ email }) => {
    if (email === currentEmail) {
      return form.setError('email', { type: 'server', message: "That's already your address." });
    }
    await Promise.all((method === 'code' ? [email, currentEmail] : [email]).map(requestCode));
    setNewEmail(email);
  });

  if (newEmail !== null) {
    return (
      <EmailChangeForm
        email={newEmail}
        currentEmail={currentEmail}
        method={method}
        onRestart={() => setNewEmail(null)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Change e-mail" />}
      footer={
        <SubmitButton label={method === 'code' ? 'Send codes' : 'Send code'} submit={submit} />
      }
    >
      <Text color="textSecondary">
        You sign in with <Text variant="bodyBold">{currentEmail}</Text>. We&apos;ll tell that
        address about the change.
      </Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="New e-mail"
        invalidMessage={INVALID_EMAIL_MESSAGE}
        onSubmitEditing={submit.submitForm}
      />
      {hasPassword && (
        <Column>
          <FieldLabel>{METHOD_LABEL}</FieldLabel>
          <ChipGroup
            label={METHOD_LABEL}
            options={SIGN_IN_METHOD_OPTIONS}
            value={method}
            onChange={setMethod}
          />
        </Column>
      )}
      <Text color="textSecondary">
        {method === 'code'
          ? "We'll send a code to each address."
          : `We'll send a code to the new address. Your password must be at least ${MIN_PASSWORD_AGE_DAYS} days old.`}
        {!hasPassword &&
          ` Can't open the current one? Set a password, and use it here ${MIN_PASSWORD_AGE_DAYS} days later.`}
      </Text>
    </Screen>
  );
}
