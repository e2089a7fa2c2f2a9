import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSchema, type LinkCredentials } from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { resetPassword, verifyEmail } from '../../actions/account/signIn';
import { startCodeEntry } from '../../actions/account/startCodeEntry';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { useSignInStore } from '../../stores/account/signInStore';
import { Button, SubmitButton, Text } from '../ui';
import { AuthScreen } from './AuthScreen';
import { LINK_ERROR_MESSAGES } from './credentialErrors';
import { PasswordField } from './PasswordField';

const signInFormSchema = z.object({ password: z.string() });
const resetFormSchema = z.object({ password: passwordSchema });

/** Opening a link consumes nothing: the user first sees whose account it is for. */
export function LinkForm(credentials: LinkCredentials): ReactElement {
  const [isReset, setIsReset] = useState(
    () => useSignInStore.getState().codePurpose === 'reset-password',
  );
  const form = useForm({
    resolver: zodResolver(isReset ? resetFormSchema : signInFormSchema),
    defaultValues: { password: '' },
  });
  const submit = useFormSubmit(
    form,
    async ({ password }, unconfirmedValues) => {
      const status = await (isReset
        ? resetPassword(credentials, password, unconfirmedValues)
        : verifyEmail(credentials));
      if (status === 'signedIn') return;
      // Unlike replaceScreen, this returns to a profile form that is already filled in.
      goBack();
      openScreen('ProfileSetup');
    },
    {},
    LINK_ERROR_MESSAGES,
  );
  return (
    <AuthScreen
      title={isReset ? 'Choose a new password' : 'Continue on this phone?'}
      message={
        <>
          This link is for <Text variant="bodyBold">{credentials.email}</Text>.{' '}
          {isReset
            ? 'Saving signs you out on your other devices.'
            : "Only continue if that's your address."}
        </>
      }
      footer={<SubmitButton label={isReset ? 'Save password' : 'Continue'} submit={submit} />}
    >
      {isReset && (
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          isNew
          onSubmitEditing={submit.submitForm}
        />
      )}
      <Button
        label={isReset ? 'Just sign me in' : 'Choose a new password'}
        variant="link"
        size="medium"
        onPress={() => setIsReset(!isReset)}
      />
      {submit.errorMessage === LINK_ERROR_MESSAGES.expired_code && (
        <Button
          label="Send a new code"
          variant="secondary"
          onPress={() => startCodeEntry(credentials.email, isReset ? 'reset-password' : 'sign-in')}
        />
      )}
    </AuthScreen>
  );
}
