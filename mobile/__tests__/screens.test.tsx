import { splitShareRoutes } from '@rackmates/core/models/splitShares';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';
import { Dimensions } from 'react-native';
import { getTestEmail, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { TEST_START_TIME } from '../../test/factories/time';
import { buildGym } from '../../test/factories/training';
import { loadProductionApp } from '../../test/support/mobile/productionApp';
import { endAccountSession } from '../src/actions/account/accountLifecycle';
import { signInWithPassword } from '../src/actions/account/signIn';
import { SCREEN_NAMES, screenDefinitions } from '../src/navigation/navigators/screenTable';
import { navigationRef, openScreen } from '../src/navigation/routes/navigation';
import { type ScreenName } from '../src/navigation/routes/screenParams';
import { getSession } from '../src/stores/account/accountSession';
import { useSignInStore } from '../src/stores/account/signInStore';
import { getCrews } from '../src/stores/crews/crewsStore';
import { useSheetStore } from '../src/stores/overlays/sheetStore';
import { getServices } from '../src/services/appServices';
import { getPlannedWorkouts } from '../src/stores/planned-workouts/plannedWorkoutsStore';
import { useSplitsStore } from '../src/stores/splits/splitsStore';
import { createPersonalEntity } from '../src/stores/sync/personalEntitiesStore';
import { useWorkoutsStore } from '../src/stores/workout/workoutsStore';

/** Text that each screen shows once it has the seeded data. */
const EXPECTED_TEXTS: Record<ScreenName, string | RegExp> = {
  Welcome: 'Create account',
  CreateAccount: 'Create your account',
  SignIn: 'Welcome back',
  ResetPassword: 'Reset your password',
  EmailCode: 'new@example.com',
  EmailLink: 'Continue on this phone?',
  ProfileSetup: 'Set up your profile',
  Settings: 'alex@rackmates.test',
  ChangePassword: 'Save password',
  ChangeEmail: /^Send code/,
  SignedInDevices: 'Other devices',
  SignedInLink: "You're already signed in",
  Body: 'Log bodyweight',
  Measurement: 'Log waist',
  Goals: 'New goal',
  GoalEditor: 'Save goal',
  Gyms: 'Garage',
  Gym: 'Add a plate size',
  BlockedUsers: 'Nobody is blocked',
  DeleteAccount: 'Delete my account',
  CardEditor: 'Romanian Deadlift',
  CardDetail: 'Do this workout',
  Challenges: 'Most workouts',
  CreateChallenge: 'Biggest lift gain',
  ChallengeDetail: 'Sam',
  CreateCrewProgramme: 'No crew to run one for',
  CrewProgramme: 'Week 7 of 12',
  CrewProgrammeSplit: 'Bench Press',
  Crews: 'Dawn Patrol',
  CreateCrew: 'Weekly goal',
  JoinCrew: 'Join crew',
  CrewChat: 'Do this workout',
  CrewSettings: 'Sam',
  PlannedWorkout: 'Coming weeks',
  PlannedWorkoutEditor: 'Send to chat',
  ChatSearch: 'Find a message',
  DirectChat: 'Only if you re-rack your plates',
  Home: '6-week streak',
  Splits: 'Push Pull Legs',
  SplitBuilder: 'Bench Press',
  SplitOverview: 'Bench Press',
  ShareSplit: 'Show on my profile',
  SharedSplit: 'Use this split',
  SplitWeights: 'Your weights',
  PlanImport: 'Take a photo',
  ExercisePicker: 'Deadlift',
  Profile: 'Platinum',
  MemberProfile: 'Platinum',
  Compare: 'Platinum',
  ExerciseDetail: /kg to Diamond/,
  HistoryImport: 'Choose CSV or Excel file',
  Muscles: 'Working sets',
  Consistency: /^You trained on/,
  Recap: 'Share to story',
  DataExport: 'Export CSV',
  Drops: 'Open drop',
  CrewWeeks: /^28 Dec/,
  SyncStatus: 'Everything is synced',
  ActiveWorkout: 'Start empty workout',
  PastWorkout: 'Romanian Deadlift',
};

const QUERY_PARAMETERS = { EmailLink: { email: 'new@example.com', linkToken: 'a'.repeat(43) } };

/** @gorhom/bottom-sheet logs these under the test renderer. */
const EXPECTED_WARNING = /scrollable node handle|\[Reanimated\] Dependencies/;

jest.useRealTimers();
// The preset's fontScale of 2 would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
configure({ asyncUtilTimeout: 60_000 });
// Responses and socket events update the screens at any time.
global.IS_REACT_ACT_ENVIRONMENT = false;

// jest-expo replaces fetch by a stub.
const fetchInNode = runInThisContext('fetch');
global.fetch = async (url, { method, headers, body }) => {
  const response = await fetchInNode(url, { method, headers, body });
  return {
    ok: response.ok,
    status: response.status,
    headers: response.headers,
    json: async () => JSON.parse(await response.text()),
  };
};

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
const serverProcess = fork(require.resolve('../../test/support/mobile/seededServerProcess'), {
  execArgv: ['--import', 'tsx'],
});
const parameterValues: Record<string, string> = {
  purpose: 'sign-up',
  exerciseId: 'squat',
  recapId: '2026',
};

const isAuthScreen = (name: ScreenName) => screenDefinitions[name].placement === 'auth';
const countOpenSheets = () => Object.keys(useSheetStore.getState()).length;

async function pressText(text: string | RegExp) {
  await fireEvent.press((await screen.findAllByText(text))[0]);
}

async function showScreen(name: ScreenName) {
  const parameters = [...screenDefinitions[name].path.matchAll(/:(\w+)/g)].map(([, key]) => [
    key,
    parameterValues[key],
  ]);
  parameters.push(...Object.entries(QUERY_PARAMETERS[name] ?? {}));
  // Unmounts the previous screen, which keeps the tree small.
  if (!isAuthScreen(name))
    await act(async () => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] }));
  await act(async () => openScreen(name, parameters[0] && Object.fromEntries(parameters)));
}

async function expectScreen(name: ScreenName) {
  expect(EXPECTED_TEXTS).toHaveProperty(name);
  await showScreen(name);
  await screen.findAllByText(EXPECTED_TEXTS[name]);
  if (!isAuthScreen(name))
    await waitFor(() => expect(getSession().queryClient.isFetching()).toBe(0));
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText('Try again')).toBeNull();
  // From iOS 26 the default turns any horizontal drag into Back.
  const swipeSettings = screen.container
    .queryAll(({ type, props }) => type === 'RNSScreen' && 'stackPresentation' in props)
    .map(({ props }) => props.fullScreenSwipeEnabled);
  expect(new Set(swipeSettings)).toEqual(new Set(['false']));
}

beforeAll(async () => {
  const [serverUrl] = await once(serverProcess, 'message');
  Date.now = () => TEST_START_TIME;
  const App = loadProductionApp(serverUrl);
  await render(<App />);
  await screen.findByText('Create account');
  useSignInStore.setState({ codeEmail: 'new@example.com', signUpToken: 'token' });
});

afterEach(() => {
  const messages = [logError, logWarning].flatMap(({ mock }) => mock.calls.splice(0).map(String));
  expect(messages.filter((message) => !EXPECTED_WARNING.test(message))).toEqual([]);
});

afterAll(async () => {
  await screen.unmount();
  await endAccountSession('accountDeleted');
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

test.each(SCREEN_NAMES.filter(isAuthScreen))('%s renders', expectScreen);

describe('signed in', () => {
  beforeAll(async () => {
    await act(() => signInWithPassword({ email: getTestEmail('Alex'), password: TEST_PASSWORD }));
    await screen.findByText('Start');
    const [crew] = getCrews();
    const [workout] = useWorkoutsStore.getState().finishedWorkouts;
    await showScreen('Challenges');
    await pressText(/^Crew programme/);
    Object.assign(parameterValues, navigationRef.getCurrentRoute().params);
    await showScreen('Challenges');
    await pressText('Most workouts');
    const { shares } = await act(() =>
      getServices().apiClient.callRoute(splitShareRoutes.listShares, { query: {} }),
    );
    const gym = buildGym({ name: 'Garage', activatedAt: null });
    await act(async () => createPersonalEntity('gym', gym.id, gym));
    Object.assign(parameterValues, navigationRef.getCurrentRoute().params, {
      crewId: crew.id,
      metric: 'waist',
      plannedWorkoutId: getPlannedWorkouts()[0].id,
      gymId: gym.id,
      threadId: crew.id,
      userId: crew.members.find(({ displayName }) => displayName === 'Jo').id,
      cardId: workout.id,
      workoutId: workout.id,
      shareId: shares[0].id,
      splitId: useSplitsStore.getState().splits[0].id,
    });
  });

  test.each(SCREEN_NAMES.filter((name) => !isAuthScreen(name)))('%s renders', expectScreen);

  test.each([
    ['Settings', 'Bodyweight'],
    ['CardEditor', 'Stickers'],
    ['CardEditor', 'Song'],
    ['CreateChallenge', 'Last day'],
    ['CrewSettings', 'Weekly goal'],
    ['CrewWeeks', /^28 Dec/],
    ['DirectChat', 'Only if you re-rack your plates'],
    ['SplitBuilder', 'Bench Press'],
    ['ExercisePicker', 'New'],
  ])('%s opens a sheet from %s, and closes it when another screen opens', async (name, text) => {
    await showScreen(name);
    await pressText(text);
    await waitFor(() => expect(countOpenSheets()).toBe(1));
    await act(async () => openScreen('ActiveWorkout'));
    await waitFor(() => expect(countOpenSheets()).toBe(0));
  });

  test('PastWorkout opens the keypad from a weight, and hides it when another screen opens', async () => {
    await showScreen('PastWorkout');
    await pressText('97.5');
    await screen.findByLabelText('Close keypad');
    await act(async () => openScreen('ActiveWorkout'));
    await waitFor(() => expect(screen.queryByLabelText('Close keypad')).toBeNull());
  });
});
