import { PlannedWorkoutEditorScreen } from '../../screens/PlannedWorkoutEditorScreen';
import { PlannedWorkoutScreen } from '../../screens/PlannedWorkoutScreen';
import { EMAIL_LINK_APP_PATH } from '@rackmates/core/models/linkPaths';
import type { ComponentType } from 'react';
import { ActiveWorkoutScreen } from '../../screens/ActiveWorkoutScreen';
import { BlockedUsersScreen } from '../../screens/BlockedUsersScreen';
import { BodyScreen } from '../../screens/BodyScreen';
import { CardDetailScreen } from '../../screens/CardDetailScreen';
import { CardEditorScreen } from '../../screens/CardEditorScreen';
import { ChallengeDetailScreen } from '../../screens/ChallengeDetailScreen';
import { ChallengesScreen } from '../../screens/ChallengesScreen';
import { ChangeEmailScreen } from '../../screens/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/ChangePasswordScreen';
import { ChatSearchScreen } from '../../screens/ChatSearchScreen';
import { CompareScreen } from '../../screens/CompareScreen';
import { ConsistencyScreen } from '../../screens/ConsistencyScreen';
import { CreateAccountScreen } from '../../screens/CreateAccountScreen';
import { CreateChallengeScreen } from '../../screens/CreateChallengeScreen';
import { CreateCrewProgrammeScreen } from '../../screens/CreateCrewProgrammeScreen';
import { CreateCrewScreen } from '../../screens/CreateCrewScreen';
import { CrewChatScreen } from '../../screens/CrewChatScreen';
import { CrewProgrammeScreen } from '../../screens/CrewProgrammeScreen';
import { CrewProgrammeSplitScreen } from '../../screens/CrewProgrammeSplitScreen';
import { CrewSettingsScreen } from '../../screens/CrewSettingsScreen';
import { CrewsScreen } from '../../screens/CrewsScreen';
import { CrewWeeksScreen } from '../../screens/CrewWeeksScreen';
import { DataExportScreen } from '../../screens/DataExportScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { DirectChatScreen } from '../../screens/DirectChatScreen';
import { DropsScreen } from '../../screens/DropsScreen';
import { EmailCodeScreen } from '../../screens/EmailCodeScreen';
import { EmailLinkScreen } from '../../screens/EmailLinkScreen';
import { ExerciseDetailScreen } from '../../screens/ExerciseDetailScreen';
import { ExercisePickerScreen } from '../../screens/ExercisePickerScreen';
import { GoalEditorScreen } from '../../screens/GoalEditorScreen';
import { GoalsScreen } from '../../screens/GoalsScreen';
import { GymScreen } from '../../screens/GymScreen';
import { GymsScreen } from '../../screens/GymsScreen';
import { HistoryImportScreen } from '../../screens/HistoryImportScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { JoinCrewScreen } from '../../screens/JoinCrewScreen';
import { MeasurementScreen } from '../../screens/MeasurementScreen';
import { MemberProfileScreen } from '../../screens/MemberProfileScreen';
import { MusclesScreen } from '../../screens/MusclesScreen';
import { PastWorkoutScreen } from '../../screens/PastWorkoutScreen';
import { PlanImportScreen } from '../../screens/PlanImportScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { ProfileSetupScreen } from '../../screens/ProfileSetupScreen';
import { RecapScreen } from '../../screens/RecapScreen';
import { ResetPasswordScreen } from '../../screens/ResetPasswordScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SharedSplitScreen } from '../../screens/SharedSplitScreen';
import { ShareSplitScreen } from '../../screens/ShareSplitScreen';
import { SignedInDevicesScreen } from '../../screens/SignedInDevicesScreen';
import { SignedInLinkScreen } from '../../screens/SignedInLinkScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { SplitBuilderScreen } from '../../screens/SplitBuilderScreen';
import { SplitOverviewScreen } from '../../screens/SplitOverviewScreen';
import { SplitsScreen } from '../../screens/SplitsScreen';
import { SplitWeightsScreen } from '../../screens/SplitWeightsScreen';
import { SyncStatusScreen } from '../../screens/SyncStatusScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import type { ScreenName, ScreenProps } from '../routes/screenParams';
import type { TabName } from '../routes/tabs';

/**
 * A tab's screen opens in that tab from a deep link, and otherwise in the current stack.
 * A `fullScreen` one covers the tabs, and `modal` also slides up. `auth` is for signed-out users.
 */
export type ScreenPlacement = TabName | 'fullScreen' | 'modal' | 'auth';

interface ScreenDefinition<Name extends ScreenName> {
  /** The deep link, as in `rackmates://<path>`. */
  path: string;
  placement: ScreenPlacement;
  /** What the deep link of an `auth` screen opens for a signed-in user, with the same parameters. */
  signedInScreen?: ScreenName;
  /** A function, so that inline requires evaluate the screen's module when it is first shown. */
  getScreen: () => ComponentType<ScreenProps<Name>>;
}

export const screenDefinitions: { [Name in ScreenName]: ScreenDefinition<Name> } = {
  Home: { path: '', placement: 'HomeTab', getScreen: () => HomeScreen },
  Splits: { path: 'splits', placement: 'HomeTab', getScreen: () => SplitsScreen },
  SplitBuilder: {
    path: 'split-builder/:splitId?',
    placement: 'fullScreen',
    getScreen: () => SplitBuilderScreen,
  },
  SplitOverview: {
    path: 'splits/:splitId',
    placement: 'fullScreen',
    getScreen: () => SplitOverviewScreen,
  },
  SplitWeights: {
    path: 'splits/:splitId/weights',
    placement: 'fullScreen',
    getScreen: () => SplitWeightsScreen,
  },
  ShareSplit: {
    path: 'splits/:splitId/share',
    placement: 'fullScreen',
    getScreen: () => ShareSplitScreen,
  },
  SharedSplit: {
    path: 'shared-splits/:shareId',
    placement: 'fullScreen',
    getScreen: () => SharedSplitScreen,
  },
  PlanImport: { path: 'import-plan', placement: 'fullScreen', getScreen: () => PlanImportScreen },
  ExercisePicker: { path: 'exercises', placement: 'modal', getScreen: () => ExercisePickerScreen },

  ActiveWorkout: { path: 'workout', placement: 'modal', getScreen: () => ActiveWorkoutScreen },
  PastWorkout: {
    path: 'past-workout/:workoutId?',
    placement: 'modal',
    getScreen: () => PastWorkoutScreen,
  },

  CardEditor: { path: 'cards/:cardId/edit', placement: 'modal', getScreen: () => CardEditorScreen },
  CardDetail: { path: 'cards/:cardId', placement: 'ProfileTab', getScreen: () => CardDetailScreen },

  Crews: { path: 'crews', placement: 'CrewsTab', getScreen: () => CrewsScreen },
  CreateCrew: { path: 'create-crew', placement: 'CrewsTab', getScreen: () => CreateCrewScreen },
  JoinCrew: { path: 'join/:code?', placement: 'CrewsTab', getScreen: () => JoinCrewScreen },
  CrewChat: { path: 'crews/:crewId', placement: 'fullScreen', getScreen: () => CrewChatScreen },
  CrewSettings: {
    path: 'crews/:crewId/settings',
    placement: 'fullScreen',
    getScreen: () => CrewSettingsScreen,
  },
  DirectChat: {
    path: 'messages/:userId',
    placement: 'fullScreen',
    getScreen: () => DirectChatScreen,
  },
  PlannedWorkout: {
    path: 'planned-workouts/:plannedWorkoutId',
    placement: 'fullScreen',
    getScreen: () => PlannedWorkoutScreen,
  },
  PlannedWorkoutEditor: {
    path: 'plan-workout/:threadId',
    placement: 'modal',
    getScreen: () => PlannedWorkoutEditorScreen,
  },
  ChatSearch: {
    path: 'chat-search/:threadId',
    placement: 'fullScreen',
    getScreen: () => ChatSearchScreen,
  },

  Challenges: { path: 'challenges', placement: 'ChallengesTab', getScreen: () => ChallengesScreen },
  CreateChallenge: {
    path: 'create-challenge',
    placement: 'modal',
    getScreen: () => CreateChallengeScreen,
  },
  ChallengeDetail: {
    path: 'challenges/:challengeId',
    placement: 'ChallengesTab',
    getScreen: () => ChallengeDetailScreen,
  },
  CreateCrewProgramme: {
    path: 'create-programme',
    placement: 'modal',
    getScreen: () => CreateCrewProgrammeScreen,
  },
  CrewProgramme: {
    path: 'programmes/:programmeId',
    placement: 'ChallengesTab',
    getScreen: () => CrewProgrammeScreen,
  },
  CrewProgrammeSplit: {
    path: 'programmes/:programmeId/split',
    placement: 'ChallengesTab',
    getScreen: () => CrewProgrammeSplitScreen,
  },

  Profile: { path: 'profile', placement: 'ProfileTab', getScreen: () => ProfileScreen },
  MemberProfile: {
    path: 'users/:userId',
    placement: 'CrewsTab',
    getScreen: () => MemberProfileScreen,
  },
  Compare: { path: 'compare/:userId?', placement: 'ProfileTab', getScreen: () => CompareScreen },
  ExerciseDetail: {
    path: 'exercises/:exerciseId',
    placement: 'ProfileTab',
    getScreen: () => ExerciseDetailScreen,
  },
  Muscles: { path: 'progress/muscles', placement: 'ProfileTab', getScreen: () => MusclesScreen },
  Consistency: {
    path: 'progress/consistency',
    placement: 'ProfileTab',
    getScreen: () => ConsistencyScreen,
  },
  Recap: { path: 'recaps/:recapId', placement: 'modal', getScreen: () => RecapScreen },
  HistoryImport: {
    path: 'import-history',
    placement: 'ProfileTab',
    getScreen: () => HistoryImportScreen,
  },
  DataExport: { path: 'export', placement: 'ProfileTab', getScreen: () => DataExportScreen },

  Drops: { path: 'drops', placement: 'ProfileTab', getScreen: () => DropsScreen },
  CrewWeeks: {
    path: 'crews/:crewId/weeks',
    placement: 'CrewsTab',
    getScreen: () => CrewWeeksScreen,
  },

  SyncStatus: { path: 'sync', placement: 'ProfileTab', getScreen: () => SyncStatusScreen },

  Welcome: { path: 'welcome', placement: 'auth', getScreen: () => WelcomeScreen },
  CreateAccount: {
    path: 'create-account',
    placement: 'auth',
    getScreen: () => CreateAccountScreen,
  },
  SignIn: { path: 'sign-in', placement: 'auth', getScreen: () => SignInScreen },
  ResetPassword: {
    path: 'reset-password',
    placement: 'auth',
    getScreen: () => ResetPasswordScreen,
  },
  EmailCode: { path: 'code/:purpose', placement: 'auth', getScreen: () => EmailCodeScreen },
  EmailLink: {
    path: EMAIL_LINK_APP_PATH,
    placement: 'auth',
    signedInScreen: 'SignedInLink',
    getScreen: () => EmailLinkScreen,
  },
  ProfileSetup: { path: 'set-up-profile', placement: 'auth', getScreen: () => ProfileSetupScreen },
  Settings: { path: 'settings', placement: 'ProfileTab', getScreen: () => SettingsScreen },
  ChangePassword: {
    path: 'settings/password',
    placement: 'fullScreen',
    getScreen: () => ChangePasswordScreen,
  },
  ChangeEmail: {
    path: 'settings/email',
    placement: 'fullScreen',
    getScreen: () => ChangeEmailScreen,
  },
  SignedInDevices: {
    path: 'settings/devices',
    placement: 'ProfileTab',
    getScreen: () => SignedInDevicesScreen,
  },
  SignedInLink: {
    path: 'settings/email-link',
    placement: 'fullScreen',
    getScreen: () => SignedInLinkScreen,
  },
  Body: { path: 'body', placement: 'ProfileTab', getScreen: () => BodyScreen },
  Measurement: {
    path: 'body/:metric',
    placement: 'ProfileTab',
    getScreen: () => MeasurementScreen,
  },
  Goals: { path: 'goals', placement: 'ProfileTab', getScreen: () => GoalsScreen },
  GoalEditor: { path: 'goals/edit', placement: 'ProfileTab', getScreen: () => GoalEditorScreen },
  Gyms: { path: 'gyms', placement: 'ProfileTab', getScreen: () => GymsScreen },
  Gym: { path: 'gyms/:gymId', placement: 'ProfileTab', getScreen: () => GymScreen },
  BlockedUsers: {
    path: 'settings/blocked',
    placement: 'ProfileTab',
    getScreen: () => BlockedUsersScreen,
  },
  DeleteAccount: {
    path: 'settings/delete-account',
    placement: 'fullScreen',
    getScreen: () => DeleteAccountScreen,
  },
};

export const SCREEN_NAMES = Object.keys(screenDefinitions) as ScreenName[];
