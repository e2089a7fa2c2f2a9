import { PLANNED_WORKOUT_CASES } from './plannedWorkoutCases';
import { ACCOUNT_CASES } from './accountCases';
import { BODY_CASES } from './bodyCases';
import { CARD_CASES } from './cardCases';
import { CHALLENGE_CASES } from './challengeCases';
import { CREW_CASES } from './crewCases';
import { CREW_PROGRAMME_CASES } from './crewProgrammeCases';
import { SPLIT_SHARE_CASES } from './splitShareCases';
import { TRAINING_CASES } from './trainingCases';

/** At least one valid request for each route and client event. A new one needs an entry. */
export const REQUEST_CASES = [
  ...ACCOUNT_CASES,
  ...TRAINING_CASES,
  ...SPLIT_SHARE_CASES,
  ...CREW_CASES,
  ...PLANNED_WORKOUT_CASES,
  ...BODY_CASES,
  ...CARD_CASES,
  ...CHALLENGE_CASES,
  ...CREW_PROGRAMME_CASES,
];
