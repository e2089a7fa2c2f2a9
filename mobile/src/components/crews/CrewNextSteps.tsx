import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { ReactElement } from 'react';
import { shareInviteCode } from '../../actions/crews/inviteCodeActions';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { describeRemainingWorkouts, describeStreak, explainStreak } from '../../utils/weekText';
import { ChallengeSummary } from '../challenges/ChallengeSummary';
import { Card, ListRow, ListSection } from '../ui';

const MAX_CHALLENGE_COUNT = 2;

/** What the week still needs, and the crew's open challenges. */
export function CrewNextSteps({ week }: { week: CrewWeek }): ReactElement {
  const { crew, viewer } = week;
  const { data } = useApiQuery(challengeRoutes.listOpenChallenges, {});
  const challenges = data?.challenges.filter(({ crewId }) => crewId === crew.id);
  return (
    <>
      <ListSection title="Up next">
        {!viewer.isMet && !viewer.isExcused && (
          <ListRow
            icon="fitness-center"
            title={describeRemainingWorkouts(week, false)}
            onPress={() => openScreen('Home')}
          />
        )}
        {week.isWaitingForMember ? (
          <ListRow
            icon="person-add"
            title="Send an invitation"
            subtitle="A streak needs two of you"
            onPress={() => shareInviteCode(crew)}
          />
        ) : (
          <ListRow
            icon="local-fire-department"
            title={describeStreak(week)}
            subtitle={explainStreak(week, getNow())}
            onPress={() => openScreen('CrewWeeks', { crewId: crew.id })}
          />
        )}
        {challenges?.length === 0 && !week.isWaitingForMember && (
          <ListRow
            icon="emoji-events"
            title="Set the crew a challenge"
            onPress={() => openScreen('CreateChallenge')}
          />
        )}
      </ListSection>
      {challenges?.slice(0, MAX_CHALLENGE_COUNT).map((challenge) => (
        <Card
          key={challenge.id}
          onPress={() => openScreen('ChallengeDetail', { challengeId: challenge.id })}
        >
          <ChallengeSummary challenge={challenge} titleVariant="heading" />
        </Card>
      ))}
    </>
  );
}
