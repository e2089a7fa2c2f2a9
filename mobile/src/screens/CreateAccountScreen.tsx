import type { ReactElement } from 'react';
import { CodeRequestForm } from '../components/auth/CodeRequestForm';
import { Button } from '../components/ui';
import { replaceScreen } from '../navigation/routes/navigation';

export function CreateAccountScreen(): ReactElement {
  return (
    <CodeRequestForm
      title="Create your account"
      message="We'll e-mail you a code to confirm your address. Your crew never sees it."
      purpose="sign-up"
    >
      <Button
        label="I already have an account"
        variant="link"
        size="medium"
        onPress={() => replaceScreen('SignIn')}
      />
    </CodeRequestForm>
  );
}
