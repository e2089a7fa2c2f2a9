import type { LinkCredentials } from '@rackmates/core/models/auth';
import type { CodePurpose } from '../../stores/account/signInStore';

/** The parameters of every screen. They are strings, since each is part of the screen's deep link. */
export interface ScreenParams {
  Home: undefined;
  Splits: undefined;
  /** Without `splitId` it builds a new split. */
  SplitBuilder: { splitId?: string } | undefined;
  SplitOverview: { splitId: string };
  /** With `dayId`, it goes on to start that day. */
  SplitWeights: { splitId: string; dayId?: string; weekId?: string };
  ShareSplit: { splitId: string };
  SharedSplit: { shareId: string };
  PlanImport: undefined;
  ExercisePicker: undefined;

  ActiveWorkout: undefined;
  /** Without `workoutId` it adds a workout, on `date` (`YYYY-MM-DD`) or else today. */
  PastWorkout: { workoutId?: string; date?: string } | undefined;

  CardEditor: { cardId: string };
  CardDetail: { cardId: string };

  Crews: undefined;
  CreateCrew: undefined;
  JoinCrew: { code?: string } | undefined;
  CrewChat: { crewId: string };
  CrewSettings: { crewId: string };
  DirectChat: { userId: string };
  PlannedWorkout: { plannedWorkoutId: string };
  /** Without `plannedWorkoutId` it proposes a new one. */
  PlannedWorkoutEditor: { threadId: string; plannedWorkoutId?: string };
  ChatSearch: { threadId: string };

  Challenges: undefined;
  CreateChallenge: { crewId?: string; opponentId?: string } | undefined;
  ChallengeDetail: { challengeId: string };
  CreateCrewProgramme: undefined;
  CrewProgramme: { programmeId: string };
  CrewProgrammeSplit: { programmeId: string };

  Profile: undefined;
  MemberProfile: { userId: string };
  Compare: { userId?: string } | undefined;
  /** Without `section` it opens on the guide only for an exercise that has no history. */
  ExerciseDetail: { exerciseId: string; section?: 'guide' };
  Muscles: undefined;
  Consistency: undefined;
  /** `recapId` is `YYYY` or `YYYY-MM`. */
  Recap: { recapId: string };
  HistoryImport: undefined;
  DataExport: undefined;

  Drops: { section?: 'badges' } | undefined;
  CrewWeeks: { crewId: string };

  SyncStatus: undefined;

  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  EmailCode: { purpose: CodePurpose };
  EmailLink: Partial<LinkCredentials> | undefined;
  ProfileSetup: undefined;
  Settings: undefined;
  ChangePassword: { linkToken: string } | undefined;
  ChangeEmail: undefined;
  SignedInDevices: undefined;
  SignedInLink: Partial<LinkCredentials> | undefined;
  Body: undefined;
  Measurement: { metric: string };
  Goals: undefined;
  GoalEditor: { goalId?: string } | undefined;
  Gyms: undefined;
  Gym: { gymId: string };
  BlockedUsers: undefined;
  DeleteAccount: undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  params: ScreenParams[Name];
}
