import { linkCredentialsSchema } from '@rackmates/core/models/auth';
import type { ReactElement } from 'react';
import { LinkForm } from '../components/auth/LinkForm';
import { RedirectToWelcome } from '../components/auth/RedirectToWelcome';
import type { ScreenProps } from '../navigation/routes/screenParams';

export function EmailLinkScreen({ params }: ScreenProps<'EmailLink'>): ReactElement {
  const { data: credentials } = linkCredentialsSchema.safeParse(params);
  return credentials ? <LinkForm {...credentials} /> : <RedirectToWelcome />;
}
