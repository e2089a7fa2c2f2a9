import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmAction } from '../stores/dialogStore';
import { dismissToast } from '../stores/toastStore';
import { hasWorkoutDraft, removeWorkoutDraft } from '../stores/workoutEditor/sources';

/** Asks before Close or Android's Back leaves the unsaved changes of a past workout. */
export function useDraftLeaveGuard(draftKey: string): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasWorkoutDraft(draftKey)) return;
        event.preventDefault();
        void confirmAction({
          title: 'Discard changes?',
          message: "Your changes to this workout haven't been saved.",
          confirmLabel: 'Discard changes',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        }).then((isConfirmed) => {
          if (!isConfirmed) return;
          // An Undo that outlived the screen would create the draft again.
          dismissToast();
          removeWorkoutDraft(draftKey);
          navigation.dispatch(event.data.action);
        });
      }),
    [navigation, draftKey],
  );
}
