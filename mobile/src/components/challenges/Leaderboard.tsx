import type { Challenge, RankedEntry } from '@rackmates/core/models/challenges';
import type { Unit } from '@rackmates/core/models/primitives';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemberColor } from '../../hooks/useMemberColor';
import { useCurrentUserId, useUnit } from '../../stores/authStore';
import { layoutStyles, sizes } from '../../theme';
import { formatScore, getParticipantName } from '../../utils/challengeText';
import { formatOneRepMax } from '../../utils/format';
import { Avatar, Column, Icon, ProgressBar, Row, Text } from '../ui';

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
  const { user, score, position, isWinner } = entry;
  const name = getParticipantName(user, useCurrentUserId());
  const color = useMemberColor(user?.id ?? null);
  const unit = useUnit();
  const fullScore = target ?? entries[0]?.score ?? score;
  return (
    <Row role="listitem" gap="sm">
      <Text variant="captionBold" color="textSecondary" style={styles.position}>
        {score > 0 ? position : '–'}
      </Text>
      <Avatar user={user} />
      <Column fill gap="xs">
        <Row gap="xs">
          <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
            {name}
          </Text>
          {isWinner && (
            <View accessible role="img" aria-label="Winner">
              <Icon name="emoji-events" size={sizes.iconMedium} color="accent" />
            </View>
          )}
          <Text variant="bodyBold">
            {target === null ? formatScore(type, score, unit) : `${score}/${target}`}
          </Text>
        </Row>
        <ProgressBar label={name} progress={score > 0 ? score / fullScore : 0} color={color} />
        {type === 'lift_gain' && !isSummary && (
          <Text variant="caption" color="textSecondary">
            {describeLiftValues(entry, unit)}
          </Text>
        )}
      </Column>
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
