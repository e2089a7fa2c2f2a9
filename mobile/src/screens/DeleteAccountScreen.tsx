import { zodResolver } from '@hookform/resolvers/zod';
import { DELETE_CONFIRMATION } from '@rackmates/core/models/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { deleteAccount } from '../actions/account/sessionActions';
import {
  Button,
  FormTextField,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  SubmitButton,
  Text,
} from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { openScreen } from '../navigation/routes/navigation';
import { DELETED_USER_NAME } from '../utils/userNames';

const formSchema = z.object({
  confirmation: z.string().trim().pipe(z.literal(DELETE_CONFIRMATION)),
});

export function DeleteAccountScreen(): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { confirmation: '' } });
  const submit = useFormSubmit(form, deleteAccount);
  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <SubmitButton
          label="Delete my account"
          variant="destructive"
          disabled={!form.formState.isValid}
          submit={submit}
        />
      }
    >
      <Text color="textSecondary">This happens at once and can&apos;t be undone.</Text>
      <ListSection>
        <ListRow
          icon="fitness-center"
          title="Your training is erased"
          subtitle="Workouts, splits, records, ranks, cards, photos and drops"
        />
        <ListRow
          icon="forum"
          title="Your messages are erased"
          subtitle={`Direct messages go, and your crew posts show “${DELETED_USER_NAME}”`}
        />
        <ListRow
          icon="groups"
          title="You leave your crews"
          subtitle="A crew that you own passes to its longest-standing member"
        />
      </ListSection>
      <Button
        label="Export my data first"
        variant="link"
        size="medium"
        onPress={() => openScreen('DataExport')}
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        invalidMessage={`Type ${DELETE_CONFIRMATION} in capitals.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
