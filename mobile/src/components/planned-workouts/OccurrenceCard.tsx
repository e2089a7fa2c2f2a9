import type { PublicUser } from '@rackmates/core/models/users';
import { getPlannedWorkoutName } from '@rackmates/core/rules/plannedWorkouts/announcements';
import type { Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { isStartable } from '@rackmates/core/rules/plannedWorkouts/schedule';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { promptAnswer } from '../../actions/planned-workouts/plannedWorkoutActions';
import { openScreen } from '../../navigation/routes/navigation';
import { layoutStyles, sizes, spacing } from '../../theme';
import { capitalizeText } from '../../utils/format';
import { formatStartTime } from '../../utils/plannedWorkoutText';
import { Button, Card, Column, Icon, Row, Text, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';
import { StartButton } from './StartButton';
import { useAttendance } from './useAttendance';

const MAX_AVATAR_COUNT = 3;
/** In a narrower window, or with larger text, the time takes the icon's space. */
const MIN_WIDTH_FOR_ICON = 360;

function AvatarStack({ users }: { users: readonly PublicUser[] }): ReactElement {
  if (users.length === 0) return <Icon name="chevron-right" />;
  return (
    <View style={styles.avatars}>
      {users.slice(0, MAX_AVATAR_COUNT).map((user) => (
        <View key={user.id} style={styles.avatar}>
          <Avatar user={user} size="small" />
        </View>
      ))}
    </View>
  );
}

interface TwoPartLineProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'numberOfLines'
> {
  prefix: string | null;
  suffix: string;
}

/** Truncates `prefix` before `suffix`, so that a long name or place hides neither the time nor the answer. */
function TwoPartLine({ prefix, suffix, ...textProps }: TwoPartLineProps): ReactElement {
  return (
    <Row style={styles.line}>
      <Text {...textProps} numberOfLines={1} style={layoutStyles.shrink}>
        {prefix ?? capitalizeText(suffix)}
      </Text>
      {prefix !== null && <Text {...textProps} style={styles.suffix}>{`\u00A0· ${suffix}`}</Text>}
    </Row>
  );
}

interface OccurrenceCardProps extends Pick<ViewProps, 'style'> {
  occurrence: Occurrence;
  now: number;
}

/** Two lines about an occurrence, and the viewer's next step: answer, or start. */
export function OccurrenceCard({ occurrence, now, style }: OccurrenceCardProps): ReactElement {
  const { plannedWorkout, startsAt } = occurrence;
  const { width, fontScale } = useWindowDimensions();
  const { isViewerIn, usersIn, summary } = useAttendance(occurrence);
  const name = getPlannedWorkoutName(plannedWorkout);
  const time = formatStartTime(startsAt, now);
  const status = isViewerIn === false ? "you're out" : summary;
  const canStart = isViewerIn && isStartable(occurrence, now);
  return (
    <Card role="group" aria-label="Planned workout" style={[styles.card, style]}>
      <Touchable
        onPress={() => openScreen('PlannedWorkout', { plannedWorkoutId: plannedWorkout.id })}
        style={[layoutStyles.fill, styles.summary]}
      >
        {width / fontScale >= MIN_WIDTH_FOR_ICON && <Icon name="event" color="accent" />}
        <Column fill>
          <TwoPartLine variant="bodyBold" prefix={name} suffix={time} />
          <TwoPartLine
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            prefix={plannedWorkout.location}
            suffix={status}
          />
        </Column>
        {isViewerIn !== undefined && !canStart && <AvatarStack users={usersIn} />}
      </Touchable>
      {isViewerIn === undefined && (
        <Button label="I'm in" size="pill" onPress={() => promptAnswer(occurrence, true)} />
      )}
      {canStart && <StartButton occurrence={occurrence} size="pill" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  line: { gap: 0 },
  suffix: { flexShrink: 0, maxWidth: '80%' },
  avatars: { flexDirection: 'row', paddingLeft: spacing.xs },
  avatar: { marginLeft: -spacing.xs },
});
