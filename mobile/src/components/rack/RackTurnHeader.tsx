import type { QueuedLifter } from '@rackmates/core/rules/rack/rackQueue';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useUnit } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { layoutStyles, spacing } from '../../theme';
import { formatSet } from '../../utils/format';
import { formatSetName } from '../../utils/workoutText';
import { Column, Row } from '../ui';
import { Avatar } from '../users/Avatar';
import { RackText } from './RackText';
import type { Rack } from './useRack';

/** A longer line is set smaller, to leave more room for the exercise's name. */
const MAX_HEADING_LENGTH = 26;

function describeOwnPosition({ workout, members, isMember, queue, getName }: Rack): string {
  const index = queue.findIndex(({ workoutId }) => workoutId === workout.id);
  const [previous, next] = [queue[index - 1], queue[index + 1]];
  if (!isMember) return 'Tick a set to rejoin';
  if (index < 0) return "You're off the bar";
  if (previous) return index === 1 ? "You're next" : `You're after ${getName(previous)}`;
  if (next) return `Then ${getName(next)}`;
  return members.length > 1 ? 'Nobody is waiting' : 'Only you for now';
}

interface RackTurnHeaderProps {
  rack: Rack;
  lifter: QueuedLifter;
}

/** The set names no unit, so it is in the viewer's, like the rows below it. */
export function RackTurnHeader({ rack, lifter }: RackTurnHeaderProps): ReactElement {
  const { userId, workoutId, nextSet } = lifter;
  const user = usePublicUser(userId) ?? null;
  const nameStyle = { color: useMemberColor(userId) };
  const unit = useUnit();
  const isOffline = useIsOffline();
  const [subject, predicate] =
    workoutId === rack.workout.id ? ["You're", '\u00A0up'] : [rack.getName(lifter), '\u00A0is up'];
  const setText = `\u00A0${formatSet(nextSet, nextSet.trackingType, unit)} · ${formatSetName(nextSet)} of ${nextSet.setCount}`;
  const variant =
    (nextSet.exerciseName + setText).length > MAX_HEADING_LENGTH ? 'bodyBold' : 'heading';
  useAnnouncement(subject + predicate);
  return (
    <Row gap="sm">
      <Avatar user={user} />
      <Column fill>
        <Row>
          <RackText variant="overline" style={[layoutStyles.shrink, nameStyle]}>
            {subject}
          </RackText>
          <RackText variant="overline" style={[styles.fixed, nameStyle]}>
            {predicate}
          </RackText>
          <RackText
            variant="smallBold"
            color={isOffline ? 'accent' : 'textSecondary'}
            style={styles.position}
          >
            {isOffline ? 'Offline: last known' : describeOwnPosition(rack)}
          </RackText>
        </Row>
        <Row>
          <RackText variant={variant} style={layoutStyles.shrink}>
            {nextSet.exerciseName}
          </RackText>
          <RackText variant={variant} style={styles.fixed}>
            {setText}
          </RackText>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0, maxWidth: '80%' },
  position: { flexShrink: 0, maxWidth: '55%', marginLeft: 'auto', paddingLeft: spacing.sm },
});
