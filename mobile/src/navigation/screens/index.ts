import type { ScreenDefinitions } from '../screenDefinition';
import { accountScreens, type AccountScreenParams } from './accountScreens';
import { cardScreens, type CardScreenParams } from './cardScreens';
import { challengeScreens, type ChallengeScreenParams } from './challengeScreens';
import { crewScreens, type CrewScreenParams } from './crewScreens';
import { planScreens, type PlanScreenParams } from './planScreens';
import { profileScreens, type ProfileScreenParams } from './profileScreens';
import { rewardScreens, type RewardScreenParams } from './rewardScreens';
import { syncScreens, type SyncScreenParams } from './syncScreens';
import { workoutScreens, type WorkoutScreenParams } from './workoutScreens';

export type ScreenParams = AccountScreenParams &
  CardScreenParams &
  ChallengeScreenParams &
  CrewScreenParams &
  PlanScreenParams &
  ProfileScreenParams &
  RewardScreenParams &
  SyncScreenParams &
  WorkoutScreenParams;

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  params: ScreenParams[Name];
}

export const screenDefinitions: ScreenDefinitions<ScreenParams> = {
  ...accountScreens,
  ...cardScreens,
  ...challengeScreens,
  ...crewScreens,
  ...planScreens,
  ...profileScreens,
  ...rewardScreens,
  ...syncScreens,
  ...workoutScreens,
};

export const SCREEN_NAMES = Object.keys(screenDefinitions) as ScreenName[];
