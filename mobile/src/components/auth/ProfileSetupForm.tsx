import { zodResolver } from '@hookform/resolvers/zod';
import type { SignUp } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { MIN_PASSWORD_LENGTH } from '@rackmates/core/models/limits';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { signUp } from '../../actions/account/signIn';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { useSignInStore } from '../../stores/account/signInStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { BodyweightField, DisplayNameField, UnitChips } from '../settings/ProfileFields';
import { parseBodyweightKg, profileSetupFormSchema } from '../settings/profileFormSchemas';
import { Column, FieldLabel, Notice, SubmitButton } from '../ui';
import { AuthScreen } from './AuthScreen';
import { CodeForm } from './CodeForm';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { TermsCheckbox } from './TermsCheckbox';

function useLeaveConfirmation(isEnabled: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) => {
    void confirmAction({
      title: 'Leave without an account?',
      message: "What you typed won't be kept, and you'll need a new code.",
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

export function ProfileSetupForm(
  verification: Pick<SignUp, 'email' | 'signUpToken'>,
): ReactElement {
  const { email } = verification;
  // A new code or link replaces an expired token, while this form keeps what was typed.
  const signUpToken = useSignInStore((state) => state.signUpToken ?? verification.signUpToken);
  const [renewal, setRenewal] = useState({ expiredToken: '', isCodeSent: false });
  const isExpired = renewal.expiredToken === signUpToken;
  const form = useForm({
    resolver: zodResolver(profileSetupFormSchema),
    defaultValues: {
      displayName: '',
      unit: 'kg' as const,
      bodyweight: '',
      password: '',
      hasAcceptedTerms: false,
    },
  });
  const { control, formState, setFocus } = form;
  useLeaveConfirmation(formState.isDirty);
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: terms, fieldState: termsState } = useController({
    control,
    name: 'hasAcceptedTerms',
  });
  const submit = useFormSubmit(form, (values) =>
    signUp({
      email,
      signUpToken,
      displayName: values.displayName,
      unit: values.unit,
      bodyweightKg: parseBodyweightKg(values),
      password: values.password || null,
      hasAcceptedTerms: true,
    }).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'expired_code') throw error;
      setRenewal({ expiredToken: signUpToken, isCodeSent: false });
    }),
  );

  if (isExpired && renewal.isCodeSent) {
    return <CodeForm email={email} asksForPassword={false} />;
  }
  const footer = isExpired ? (
    <>
      <Notice
        tone="error"
        message="That code has expired. Ask for a new one; what you typed is kept."
      />
      <ResendCodeButton
        email={email}
        isMainAction
        onSent={() => setRenewal({ ...renewal, isCodeSent: true })}
      />
    </>
  ) : (
    <>
      <TermsCheckbox
        isChecked={terms.value}
        isInvalid={termsState.invalid}
        onChange={terms.onChange}
      />
      <SubmitButton label="Create account" submit={submit} />
    </>
  );
  return (
    <AuthScreen
      title="Set up your profile"
      message="You can change all of this in Settings."
      footer={footer}
    >
      <DisplayNameField
        control={control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => setFocus('bodyweight')}
      />
      <Column>
        <FieldLabel>I lift in</FieldLabel>
        <UnitChips value={unit.value} onChange={unit.onChange} />
      </Column>
      <BodyweightField
        control={control}
        name="bodyweight"
        unit={unit.value}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password (optional)"
        isNew
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Without one, you sign in with a code each time.`}
        onSubmitEditing={submit.submitForm}
      />
    </AuthScreen>
  );
}
