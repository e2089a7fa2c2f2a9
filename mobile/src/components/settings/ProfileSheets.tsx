import { zodResolver } from '@hookform/resolvers/zod';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSheetDismissal } from '../../hooks/ui/useSheetDismissal';
import { useCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { saveCurrentBodyweight } from '../../stores/body/measurements';
import { Button, Sheet } from '../ui';
import { BodyweightField, DisplayNameField } from './ProfileFields';
import {
  bodyweightFormSchema,
  displayNameFormSchema,
  parseBodyweightKg,
} from './profileFormSchemas';

interface ProfileSheetProps {
  onClose: () => void;
}

export function DisplayNameSheet({ onClose }: ProfileSheetProps): ReactElement {
  const { displayName } = useCurrentUser();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const saveName = handleSubmit((changes) => {
    updateProfile(changes);
    onClose();
  });
  const { sheetKey, dismissSheet } = useSheetDismissal(formState.isDirty, onClose);
  return (
    <Sheet key={sheetKey} title="Your name" onClose={dismissSheet}>
      <DisplayNameField
        control={control}
        name="displayName"
        onSubmitEditing={() => void saveName()}
      />
      <Button label="Save" onPress={saveName} />
    </Sheet>
  );
}

export function BodyweightSheet({ onClose }: ProfileSheetProps): ReactElement {
  const { bodyweightKg, unit } = useCurrentUser();
  const bodyweight = bodyweightKg === null ? '' : String(getDisplayWeight(bodyweightKg, unit));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(bodyweightFormSchema),
    defaultValues: { bodyweight, unit },
  });
  const saveBodyweight = handleSubmit((values) => {
    // Saving the rounded text unchanged would alter the stored value.
    if (values.bodyweight !== bodyweight) saveCurrentBodyweight(parseBodyweightKg(values));
    onClose();
  });
  const { sheetKey, dismissSheet } = useSheetDismissal(formState.isDirty, onClose);
  return (
    <Sheet key={sheetKey} title="Your bodyweight" onClose={dismissSheet}>
      <BodyweightField
        control={control}
        name="bodyweight"
        unit={unit}
        onSubmitEditing={() => void saveBodyweight()}
      />
      <Button label="Save" onPress={saveBodyweight} />
    </Sheet>
  );
}
