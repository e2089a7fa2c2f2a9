import type { Challenge, RankedEntry } from '@rackmates/core/models/challenges';
import type { Unit } from '@rackmates/core/models/primitives';
import { getDecidingScore } from '@rackmates/core/rules/challengeScores';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUserId, useUnit } from '../../stores/account/authStore';
import { sizes } from '../../theme';
import { formatScore, getParticipantName } from '../../utils/challengeText';
import { formatOneRepMax } from '../../utils/format';
import { MemberScoreBar } from '../crews/MemberScoreBar';
import { Column, Icon, Row, Text } from '../ui';

const SUMMARY_ROW_COUNT = 4;

interface LeaderboardProps {
  challenge: Challenge;
  /** Shows only the leaders and the viewer. */
  isSummary?: boolean;
}

function describeLiftValues({ baseline, current }: RankedEntry, unit: Unit): string {
  if (baseline === 0) return 'The first session sets the starting max';
  const baselineText = `From ${formatOneRepMax(baseline, unit)}`;
  return current === 0 ? baselineText : `${baselineText} · best ${formatOneRepMax(current, unit)}`;
}

function LeaderboardRow({
  challenge,
  entry,
  isSummary,
}: LeaderboardProps & { entry: RankedEntry }): ReactElement {
  const { type, target, entries } = challenge;
  const { user, position, isWinner } = entry;
  const score = getDecidingScore(entry);
  const name = getParticipantName(user, useCurrentUserId());
  const unit = useUnit();
  const fullScore = target ?? getDecidingScore(entries[0] ?? entry);
  return (
    <Row role="listitem" gap="sm">
      <Text variant="captionBold" color="textSecondary" style={styles.position}>
        {score > 0 ? position : '–'}
      </Text>
      <MemberScoreBar
        user={user}
        name={name}
        progress={score > 0 ? score / fullScore : 0}
        progressLabel={name}
        caption={type === 'lift_gain' && !isSummary ? describeLiftValues(entry, unit) : undefined}
      >
        {isWinner && (
          <View accessible role="img" aria-label="Winner">
            <Icon name="emoji-events" size={sizes.iconMedium} color="accent" />
          </View>
        )}
        <Text variant="bodyBold">
          {target === null ? formatScore(challenge, score, unit) : `${score}/${target}`}
        </Text>
      </MemberScoreBar>
    </Row>
  );
}

export function Leaderboard({ challenge, isSummary }: LeaderboardProps): ReactElement {
  const viewerId = useCurrentUserId();
  const entries = challenge.entries.filter(
    ({ user }, index) => !isSummary || index < SUMMARY_ROW_COUNT || user?.id === viewerId,
  );
  return (
    <Column role="list" gap="md">
      {entries.map((entry, index) => (
        <LeaderboardRow
          key={entry.user?.id ?? index}
          challenge={challenge}
          entry={entry}
          isSummary={isSummary}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ position: { minWidth: sizes.iconSmall } });
