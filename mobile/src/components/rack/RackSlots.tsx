import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLiveWorkoutsStore } from '../../stores/live/liveWorkoutsStore';
import { useRackPartners } from '../../stores/rack/rackStore';
import { closeSheet, type EditorState, type WorkoutEditor } from '../../stores/workout/editor';
import { IconButton } from '../ui';
import { RackInvitation } from './RackInvitation';
import { RackPanel } from './RackPanel';
import { RackSheet } from './RackSheet';

// What Active Workout mounts. A workout without a partner renders nothing and loads no other rack module.

interface RackSlotProps {
  editor: WorkoutEditor;
}

export const selectIsSharingRack = ({ workout }: EditorState): boolean =>
  workout.status === 'active' && workout.rack?.isSharing === true;

export function useHasRackButton(editor: WorkoutEditor): boolean {
  const groupId = getWorkoutGroupId(editor.getState().workout);
  const isSharing = useStore(editor, selectIsSharingRack);
  const hasJoiner = useLiveWorkoutsStore(({ workoutsByUserId }) =>
    Object.values(workoutsByUserId).some((workout) => workout.groupId === groupId),
  );
  return (
    editor.isActive &&
    (isSharing || hasJoiner || editor.getState().workout.joinedWorkoutId !== null)
  );
}

export function RackButtonSlot({ editor }: RackSlotProps): ReactElement | null {
  const isSharing = useStore(editor, selectIsSharingRack);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useHasRackButton(editor)) return null;
  return (
    <>
      <IconButton
        icon="group"
        label={isSharing ? 'Rack options' : 'Share a rack'}
        color={isSharing ? 'success' : 'accent'}
        onPress={() => {
          closeSheet(editor);
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && <RackSheet editor={editor} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function RackPanelSlot({ editor }: RackSlotProps): ReactElement | null {
  return useStore(editor, selectIsSharingRack) ? <RackPanel editor={editor} /> : null;
}

export function RackInvitationSlot({ editor }: RackSlotProps): ReactElement | null {
  const hasShared = useStore(editor, ({ workout }) => workout.rack !== undefined);
  const partners = useRackPartners(getWorkoutGroupId(editor.getState().workout));
  return partners.length > 0 && !hasShared ? <RackInvitation editor={editor} /> : null;
}
