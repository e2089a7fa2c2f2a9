import type { Challenge } from '@rackmates/core/models/challenges';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { countEntriesAtTarget } from '@rackmates/core/rules/challengeScores';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/time/useNow';
import { useCurrentUser, useCurrentUserId } from '../../stores/account/authStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { layoutStyles, usePalette } from '../../theme';
import {
  describeChallengeStatus,
  describeOutcome,
  getChallengeTitle,
  getParticipantName,
} from '../../utils/challengeText';
import { Column, Pill, ProgressBar, Row, Text } from '../ui';

interface ChallengeSummaryProps {
  challenge: Challenge;
  titleVariant: 'heading' | 'title';
}

function CrewGoalProgress({
  challenge: { entries },
  target,
}: {
  challenge: Challenge;
  target: number;
}): ReactElement {
  const colors = usePalette();
  const workoutCount = entries.reduce((sum, { score }) => sum + Math.min(score, target), 0);
  return (
    <ProgressBar
      label="Crew progress"
      progress={workoutCount / Math.max(1, entries.length * target)}
      color={colors.success}
    />
  );
}

function OutcomePill({ challenge }: { challenge: Challenge }): ReactElement | null {
  const viewerId = useCurrentUserId();
  const { status, opponent, entries } = challenge;
  if (status === 'pending') {
    const label =
      opponent?.id === viewerId
        ? 'Waiting for your answer'
        : `Waiting for ${getParticipantName(opponent, viewerId)}`;
    return <Pill label={label} icon="schedule" style={styles.pill} />;
  }
  const outcome = describeOutcome(challenge, viewerId);
  if (outcome === null) return null;
  return entries.some(({ isWinner }) => isWinner) ? (
    <Pill label={outcome} tone="accent" icon="emoji-events" style={styles.pill} />
  ) : (
    <Pill label={outcome} style={styles.pill} />
  );
}

/** The heading of a challenge, in the list and on its own screen. */
export function ChallengeSummary({ challenge, titleVariant }: ChallengeSummaryProps): ReactElement {
  const { scope, target, entries, creator, opponent } = challenge;
  const viewerId = useCurrentUserId();
  const crewName = useCrew(challenge.crewId)?.name ?? 'Crew';
  const statusText = describeChallengeStatus(
    challenge,
    useCurrentUser().timeZone,
    useNow(MINUTE_MS),
  );
  const hasScores = challenge.hasStarted && challenge.status !== 'declined';
  const rivalNames = [creator, opponent].map((user) => getParticipantName(user, viewerId));
  return (
    <>
      <Column>
        <Text variant="overline" color={challenge.closedAt === null ? 'accent' : 'textSecondary'}>
          {`${scope === '1v1' ? rivalNames.join(' vs ') : crewName} · ${statusText.replaceAll(' ', '\u00A0')}`}
        </Text>
        <Row gap="sm">
          <Text variant={titleVariant} style={layoutStyles.fill}>
            {getChallengeTitle(challenge)}
          </Text>
          {target !== null && hasScores && (
            <Text
              variant="caption"
              color="textSecondary"
            >{`${countEntriesAtTarget(challenge)} of ${entries.length} done`}</Text>
          )}
        </Row>
      </Column>
      {target !== null && hasScores && <CrewGoalProgress challenge={challenge} target={target} />}
      <OutcomePill challenge={challenge} />
    </>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start', maxWidth: '100%' } });
