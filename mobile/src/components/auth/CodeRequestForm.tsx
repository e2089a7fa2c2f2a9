import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes } from '@rackmates/core/models/auth';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { startCodeEntry } from '../../actions/account/startCodeEntry';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import type { CodePurpose } from '../../stores/account/signInStore';
import { SubmitButton } from '../ui';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';

interface CodeRequestFormProps {
  title: string;
  message: string;
  purpose: CodePurpose;
  children?: ReactNode;
}

export function CodeRequestForm({
  purpose,
  children,
  ...text
}: CodeRequestFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(authRoutes.requestCode.body),
    defaultValues: { email: '' },
  });
  const submit = useFormSubmit(form, ({ email }) => startCodeEntry(email, purpose));
  return (
    <AuthScreen {...text} footer={<SubmitButton label="Send code" submit={submit} />}>
      <EmailField control={form.control} name="email" onSubmitEditing={submit.submitForm} />
      {children}
    </AuthScreen>
  );
}
