import { isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { findDay, findWorkoutPosition } from '@rackmates/core/rules/splitRotation';
import { computeVolumeKg, countDoneSets } from '@rackmates/core/rules/workoutStats';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { LIVE_STATUS_INTERVAL_MS } from '../../hooks/live/useLiveWorkouts';
import { useNow } from '../../hooks/time/useNow';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { useUnit } from '../../stores/account/authStore';
import { crewsQuery } from '../../stores/crews/crewsStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import type { EditorState, WorkoutEditor } from '../../stores/workout/editor';
import { useRestCountdownStore } from '../../stores/workout/restStore';
import { formatCount, formatTimer, formatVolume } from '../../utils/format';
import { formatWeek } from '../../utils/planText';
import { LiveDot } from '../live/LiveDot';
import { selectIsSharingRack, useHasRackButton } from '../rack/RackSlots';
import { Text } from '../ui';
import { ElapsedTime } from './ElapsedTime';
import { getSetTableLayout } from './setTableLayout';

function LiveStatus({ editor, label }: { editor: WorkoutEditor; label: string }): ReactNode {
  const now = useNow(LIVE_STATUS_INTERVAL_MS);
  const isLive = useStore(editor, ({ workout }) => isWorkoutLive(workout, now));
  const hasCrewMates = useWorkingSet(crewsQuery, ({ crews }) =>
    crews.some(({ members }) => members.length > 1),
  );
  if (useIsOffline()) return ' · Offline';
  if (!isLive || !hasCrewMates) return null;
  return (
    <>
      {' · '}
      <LiveDot />
      <Text variant="caption" color="success">
        {' '}
        {label}
      </Text>
    </>
  );
}

const selectVolumeKg = ({ workout }: EditorState): number => computeVolumeKg(workout, getExercise);

function TotalVolume({ editor }: { editor: WorkoutEditor }): string {
  const volumeKg = useDeferredStore(editor, selectVolumeKg);
  return formatVolume(volumeKg, useUnit());
}

function DoneSetCount({ editor }: { editor: WorkoutEditor }): string {
  return formatCount(
    useStore(editor, ({ workout }) => countDoneSets(workout)),
    'set',
  );
}

/** The keypad covers the rest timer's bar. */
function KeypadRestTime({ editor }: { editor: WorkoutEditor }): ReactNode {
  const isKeypadOpen = useStore(editor, ({ sheet }) => sheet?.type === 'keypad');
  const remainingSec = useRestCountdownStore((state) => (isKeypadOpen ? state.remainingSec : 0));
  if (remainingSec === 0) return null;
  return <Text variant="captionBold" color="accent">{`Rest ${formatTimer(remainingSec)} · `}</Text>;
}

/** The header's subtitle. Each figure re-renders alone. */
export function WorkoutTotals({ editor }: { editor: WorkoutEditor }): ReactElement {
  const startedAt = useStore(editor, ({ workout }) => workout.startedAt);
  const weekId = useStore(editor, ({ workout }) => findWorkoutPosition(workout)?.weekId);
  const split = useSplits().find((candidate) =>
    findDay(candidate, editor.getState().workout.splitDayId),
  );
  const isSharingRack = useStore(editor, selectIsSharingRack);
  const { isCompact } = getSetTableLayout(useWindowDimensions().width);
  const rackLabel = isCompact ? 'Sharing' : 'Sharing a rack';
  // The line has room for the rack, the week or the volume; on a narrow phone, not beside the rack's button.
  const hasRoom = !(useHasRackButton(editor) && isCompact) && !isSharingRack;
  const weekText = hasRoom && split && formatWeek(split, weekId);
  const hasVolume = hasRoom && !weekText;
  return (
    <>
      {editor.isActive && <KeypadRestTime editor={editor} />}
      {weekText && `${weekText} · `}
      {editor.isActive ? <ElapsedTime startedAt={startedAt} /> : <DoneSetCount editor={editor} />}
      {hasVolume && ' · '}
      {hasVolume && <TotalVolume editor={editor} />}
      {editor.isActive && <LiveStatus editor={editor} label={isSharingRack ? rackLabel : 'Live'} />}
    </>
  );
}
