import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { getHistorySummary } from '../../stores/history/summaryStore';
import { usePreloadStore } from '../../stores/overlays/preloadStore';
import { getNextPosition, getProgressionContext } from '../../stores/splits/progression';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { runInTimeSlices } from '../../utils/runInTimeSlices';

/** Lets the first screen be painted. */
const WORKOUT_DELAY_MS = 100;
/** A tap on Start right after launch needs none of the libraries, and must not wait for one. */
const LIBRARY_DELAY_MS = 1000;

/** Evaluates the progression rules that the user's next day needs. */
function prescribeNextDay(): unknown {
  const split = getActiveSplit();
  const position = split && getNextPosition(split);
  return position && prescribeDay(getProgressionContext(), split, position);
}

const WORKOUT_LOADERS: (() => unknown)[] = [
  (): unknown => getHistorySummary(),
  (): unknown => require('../../actions/workout/workoutLifecycle'),
  (): unknown => require('../../components/workout/ActiveWorkoutEditor'),
  (): unknown => require('../../components/workout/setTableLayout'),
  (): unknown => require('../../components/workout/WorkoutList'),
  (): unknown => require('../../components/workout/WorkoutStatusOverlay'),
  (): unknown => require('../../components/workout/BlockCard'),
  (): unknown => require('../../components/workout/BlockHeader'),
  (): unknown => require('../../components/workout/ColumnHeaders'),
  (): unknown => require('../../components/workout/SetEntryRow'),
  (): unknown => require('../../components/workout/SetLabel'),
  (): unknown => require('../../components/workout/SetFieldStepper'),
  (): unknown => require('../../components/ui/StepButton'),
  (): unknown => require('../../components/ui/TextButton'),
  (): unknown => require('expo-keep-awake'),
  (): unknown => require('../../components/workout/BlockFooter'),
  (): unknown => require('../../components/workout/RestTimerBar'),
  (): unknown => require('../../components/workout/keypad/KeypadSheet'),
  (): unknown => require('../../components/guides/ExerciseThumbnail'),
  (): unknown => require('../../components/live/PartnerSets'),
  (): unknown => require('../../components/live/CheerNotice'),
  (): unknown => require('../../components/rack/RackSlots'),
  (): unknown => require('../../stores/live/cheersStore'),
  (): unknown => require('../../stores/rack/rackStore'),
  prescribeNextDay,
];

/** In the order in which a lifter needs them: the tick, the keypad, the picker, then the rest. */
const LIBRARY_LOADERS: (() => unknown)[] = [
  (): unknown => require('expo-haptics'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('@gorhom/bottom-sheet'),
  (): unknown => require('@shopify/flash-list'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('react-hook-form'),
  (): unknown => require('@hookform/resolvers/zod'),
  (): unknown => require('@rackmates/core/models/auth'),
  (): unknown => require('../../components/history/HistoryEntryCard'),
  (): unknown => require('../../components/history/PagedWorkoutList'),
  (): unknown => require('../../components/history/WeeklyVolumeCard'),
  (): unknown => require('../../components/ui/MonthCalendar'),
  (): unknown => require('../../components/charts/LineChart'),
  (): unknown => require('../../components/charts/LinePlot'),
  (): unknown => require('../../components/charts/ChartAxes'),
];

function* prepareWorkout(): Generator<unknown> {
  for (const loadPart of WORKOUT_LOADERS) yield loadPart();
}

/** With inline requires, a library evaluates the module of an export only when the export is read. */
function* readExports(): Generator<unknown> {
  for (const loadLibrary of LIBRARY_LOADERS) {
    const library = loadLibrary() as Record<string, unknown>;
    // The app uses no Legacy export of the gesture handler, and reading one logs a deprecation warning.
    for (const name of Object.keys(library)) if (!name.startsWith('Legacy')) yield library[name];
  }
  usePreloadStore.setState({ isComplete: true });
}

/**
 * Loads the last-time numbers and modules that Start needs, then the libraries that the first screen
 * does not use, so that neither start-up nor a tap pays for them. Returns a function that cancels it.
 */
export function preloadLibraries(): () => void {
  const cancelPreparation = runInTimeSlices(prepareWorkout(), WORKOUT_DELAY_MS);
  const cancelEvaluation = runInTimeSlices(readExports(), LIBRARY_DELAY_MS);
  return () => {
    cancelPreparation();
    cancelEvaluation();
  };
}
