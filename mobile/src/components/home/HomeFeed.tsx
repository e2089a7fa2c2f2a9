import { PlannedWorkoutHomeCard } from '../planned-workouts/PlannedWorkoutHomeCard';
import type { ReactElement } from 'react';
import { useAccountDataStatus } from '../../hooks/sync/useAccountDataStatus';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUser } from '../../stores/account/authStore';
import { crewsQuery } from '../../stores/crews/crewsStore';
import { useSplitsStore } from '../../stores/splits/splitsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { PendingInvitations } from '../challenges/PendingInvitations';
import { ProgrammeOffer } from '../crew-programmes/ProgrammeOffer';
import { ReadyDropCard } from '../drops/ReadyDropCard';
import { LiveStrip } from '../live/LiveStrip';
import { PersonalGoalSummary } from '../progress/PersonalGoalSummary';
import { CrewSplitsCard } from '../splits/sharing/CrewSplitsCard';
import { FirstDownloadState } from '../sync/FirstDownloadState';
import { AfterPaint, Card, EmptyState } from '../ui';
import { CrewGoalCard } from '../weeks/CrewGoalCard';
import { LastWorkoutCard } from './LastWorkoutCard';
import { RecentWorkouts } from './RecentWorkouts';

function WelcomeState(): ReactElement {
  return (
    <EmptyState
      icon="fitness-center"
      title={`Ready when you are, ${useCurrentUser().displayName}`}
      message="Build your training days, pick a starter split or snap a photo of your plan."
    />
  );
}

/** Home's cards. */
export function HomeFeed(): ReactElement {
  const dataStatus = useAccountDataStatus();
  const hasCrews = useWorkingSet(crewsQuery, ({ crews }) => crews.length > 0);
  const hasSplits = useSplitsStore(({ splits }) => splits.length > 0);
  const hasWorkouts = useWorkoutsStore(
    ({ finishedWorkouts, activeWorkoutIds }) =>
      finishedWorkouts.length + activeWorkoutIds.length > 0,
  );
  const hasTrained = useWorkoutsStore(({ finishedWorkouts }) => finishedWorkouts.length > 0);

  if (dataStatus !== 'loaded') {
    return (
      <>
        <RecentWorkouts />
        <FirstDownloadState
          subject={
            hasSplits || hasWorkouts ? 'The rest of your training' : 'Your splits and history'
          }
        />
      </>
    );
  }
  return (
    <>
      {!hasCrews && !hasSplits && !hasWorkouts && <WelcomeState />}
      <ReadyDropCard />
      {!hasCrews && hasTrained && (
        <Card onPress={() => openScreen('Consistency')}>
          <PersonalGoalSummary />
        </Card>
      )}
      <CrewGoalCard />
      <PlannedWorkoutHomeCard />
      <LiveStrip />
      <PendingInvitations />
      {hasCrews ? <LastWorkoutCard /> : <RecentWorkouts />}
      {/* Last, since it appears only with a response and would move any card below it. */}
      {hasCrews && !hasSplits && (
        <AfterPaint>
          <ProgrammeOffer>
            <CrewSplitsCard />
          </ProgrammeOffer>
        </AfterPaint>
      )}
    </>
  );
}
