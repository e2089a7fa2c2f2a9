// A library with a separate CommonJS build is imported, since `require` would bundle that copy too.
import { zodResolver } from '@hookform/resolvers/zod';
import { addBlocks } from '@rackmates/core/rules/editing/blocks';
import { createWorkout } from '@rackmates/core/rules/editing/workouts';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { findCurrentSet } from '@rackmates/core/rules/workoutProgress';
import { MutationObserver, QueryObserver, useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { $ZodType } from 'zod/v4/core';
import { getHistorySummary } from '../../stores/history/summaryStore';
import { usePreloadStore } from '../../stores/overlays/preloadStore';
import { getNextPosition, getProgressionContext } from '../../stores/splits/progression';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { endLaunch, runAfterLaunch } from '../../stores/sync/launchStore';
import { runInTimeSlices } from '../../utils/runInTimeSlices';
import { createEditContext } from '../../stores/workout/activeWorkout';
import { getDeviceTimeZone } from '../../utils/timeZone';

/** Lets the first screen be painted. */
const WORKOUT_DELAY_MS = 30;
/** A tap on Start right after launch needs none of the libraries, and must not wait for one. */
const LIBRARY_DELAY_MS = 1000;

/** Builds the user's next workout without saving it, which evaluates the rules that Start needs. */
function buildNextWorkout(): unknown {
  const split = getActiveSplit();
  const position = split && getNextPosition(split);
  const blocks = position ? prescribeDay(getProgressionContext(), split, position) : [];
  const context = createEditContext();
  const workout = createWorkout({ name: '' }, getDeviceTimeZone(), context);
  return findCurrentSet(addBlocks(workout, blocks.slice(0, 1), context));
}

const WORKOUT_LOADERS: (() => unknown)[] = [
  (): unknown => getHistorySummary().recordCandidates,
  (): unknown => require('../../actions/workout/workoutLifecycle'),
  (): unknown => require('../../actions/splits/startSplitDay'),
  (): unknown => require('../../screens/ActiveWorkoutScreen'),
  (): unknown => require('../../stores/workout/editor'),
  (): unknown => require('../../stores/workout/editorSources'),
  (): unknown => require('../../components/workout/ActiveWorkoutEditor'),
  (): unknown => require('../../components/workout/WorkoutTotals'),
  (): unknown => require('../../components/workout/setTableLayout'),
  (): unknown => require('../../components/workout/WorkoutList'),
  (): unknown => require('../../components/workout/useWorkoutListScroll'),
  (): unknown => require('../../components/workout/sheets/EditorSheetHost'),
  (): unknown => require('../../components/workout/BlockCards'),
  (): unknown => require('../../components/workout/BlockCard'),
  (): unknown => require('../../components/workout/BlockHeader'),
  (): unknown => require('../../components/workout/ColumnHeaders'),
  (): unknown => require('../../components/workout/SetEntryRow'),
  (): unknown => require('../../components/workout/SetLabel'),
  (): unknown => require('../../components/workout/SetCheckbox'),
  (): unknown => require('../../components/workout/SetFieldStepper'),
  (): unknown => require('../../components/ui/StepButton'),
  (): unknown => require('../../components/ui/TextButton'),
  (): unknown => require('../../components/workout/BlockFooter'),
  (): unknown => require('../../components/workout/keypad/KeypadSheet'),
  (): unknown => require('../../components/guides/ExerciseThumbnail'),
  (): unknown => require('../../components/live/PartnerSets'),
  (): unknown => require('../../components/live/LiveDot'),
  (): unknown => require('../../components/rack/RackSlots'),
  (): unknown => require('@rackmates/core/rules/editing/setInput'),
  buildNextWorkout,
];

/** What connecting needs, dependencies first, so that no step evaluates more than a few modules. */
const CONNECTION_LOADERS: (() => unknown)[] = [
  (): unknown => $ZodType,
  (): unknown => z,
  (): unknown => require('@rackmates/core/models/primitives'),
  (): unknown => require('@rackmates/core/models/exercises'),
  (): unknown => require('@rackmates/core/models/progression'),
  (): unknown => require('@rackmates/core/models/workouts'),
  (): unknown => require('@rackmates/core/models/splits'),
  (): unknown => require('@rackmates/core/models/training'),
  (): unknown => require('@rackmates/core/models/users'),
  (): unknown => require('@rackmates/core/models/cards'),
  (): unknown => require('@rackmates/core/models/weeks'),
  (): unknown => require('@rackmates/core/models/challenges'),
  (): unknown => require('@rackmates/core/models/messages'),
  (): unknown => require('@rackmates/core/models/personalEntities'),
  (): unknown => require('@rackmates/core/models/bootstrap'),
  (): unknown => require('@rackmates/core/models/serverEvents'),
];

/** In the order in which a lifter needs them: the tick, the keypad, the picker, then the rest. */
const LIBRARY_LOADERS: (() => unknown)[] = [
  (): unknown => require('expo-haptics'),
  (): unknown => require('../../components/workout/RestTimerBar'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('@gorhom/bottom-sheet'),
  (): unknown => require('@shopify/flash-list'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('../../components/ui/Sheet'),
  (): unknown => require('../../components/workout/sheets/SetMenuSheet'),
  (): unknown => require('../../components/workout/OptionGrid'),
  (): unknown => useForm,
  (): unknown => [useQuery, QueryObserver, useMutation, MutationObserver],
  (): unknown => zodResolver,
  (): unknown => require('@rackmates/core/models/auth'),
  (): unknown => require('../../components/history/HistoryEntryCard'),
  (): unknown => require('../../components/history/PagedWorkoutList'),
  (): unknown => require('../../components/history/WeeklyVolumeCard'),
  (): unknown => require('../../components/ui/MonthCalendar'),
  (): unknown => require('../../components/charts/LineChart'),
  (): unknown => require('../../components/charts/LinePlot'),
  (): unknown => require('../../components/charts/ChartAxes'),
  (): unknown => require('@rackmates/core/models/messageRoutes'),
  (): unknown => require('../../components/crews/CrewCard'),
  (): unknown => require('../../components/chat/ThreadSummary'),
  (): unknown => require('../../components/chat/DirectThreadList'),
  (): unknown => require('../../components/chat/ChatView'),
  (): unknown => require('../../components/chat/ThreadMessages'),
  (): unknown => require('../../components/chat/MessageList'),
  (): unknown => require('../../components/chat/MessageRows'),
  (): unknown => require('../../components/chat/PostRow'),
  (): unknown => require('../../components/cards/CardPost'),
  (): unknown => require('../../components/cards/CardStatsView'),
  (): unknown => require('../../components/chat/TextBubble'),
  (): unknown => require('../../components/chat/MessageBody'),
  (): unknown => require('../../components/cosmetics/ChatBubbleFrame'),
  (): unknown => require('../../components/chat/Composer'),
  (): unknown => require('../../components/chat/BubbleRow'),
  (): unknown => require('../../components/chat/ReactionChips'),
  (): unknown => require('../../components/chat/CardAchievements'),
  (): unknown => require('../../components/crews/CrewChatHeader'),
  (): unknown => require('../../components/ui/ChipGroup'),
  (): unknown => require('../../components/ui/SwitchRow'),
  (): unknown => require('../../components/settings/ProfileSection'),
  (): unknown => require('../../components/settings/DeviceSettingsRows'),
];

function* completeLaunch(): Generator<unknown> {
  try {
    for (const loadPart of [...WORKOUT_LOADERS, ...CONNECTION_LOADERS]) yield loadPart();
  } finally {
    endLaunch();
  }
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
 * Loads the last-time numbers and modules that Start needs, the schemas of the API, and then the
 * libraries that the first screen does not use, so that neither start-up nor a tap pays for them.
 * Returns a function that cancels it.
 */
export function preloadLibraries(): () => void {
  const cancelPreparation = runInTimeSlices(completeLaunch(), WORKOUT_DELAY_MS);
  let cancelEvaluation = runAfterLaunch(() => {
    cancelEvaluation = runInTimeSlices(readExports(), 0);
  }, LIBRARY_DELAY_MS);
  return () => {
    cancelPreparation();
    cancelEvaluation();
    // The session outlives Android's activity.
    endLaunch();
  };
}
