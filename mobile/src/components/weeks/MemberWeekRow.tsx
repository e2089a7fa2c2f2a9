import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { canBeNudged } from '@rackmates/core/rules/nudges';
import type { MemberForecast } from '@rackmates/core/rules/weekForecast';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { openScreen } from '../../navigation/routes/navigation';
import { layoutStyles, sizes, spacing } from '../../theme';
import { describeMemberWeek } from '../../utils/forecastText';
import { Icon, Row, Text, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';
import { NudgeButton } from './NudgeButton';
import { RowActionButton } from './RowActionButton';
import { WorkoutSegments } from './WorkoutSegments';

interface MemberWeekRowProps {
  week: CrewWeek;
  member: MemberForecast;
  onOpenAwayWeeks: () => void;
}

function getStatusText({ isAway, isRequired, plannedCount }: MemberForecast): string | null {
  if (isAway) return 'Away';
  if (plannedCount > 0) return `${plannedCount} planned`;
  return isRequired ? null : 'New';
}

function MemberStatus({ week, member, onOpenAwayWeeks }: MemberWeekRowProps): ReactElement | null {
  const isViewer = member.user.id === week.viewer.user.id;
  if (member.isExcused) return <Icon name="flight" size={sizes.iconMedium} color="textSecondary" />;
  if (member.isMet) return <Icon name="check" color="success" />;
  if (member.missingCount > 0 && canBeNudged(member)) {
    if (!isViewer) return <NudgeButton crewId={week.crew.id} user={member.user} />;
    if (week.allowsAway) return <RowActionButton label="Away?" onPress={onOpenAwayWeeks} />;
  }
  const text = getStatusText(member);
  return text === null ? null : (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

/** Each live update gives a new forecast, in which most members are unchanged. */
export const MemberWeekRow = memo(
  function MemberWeekRow(props: MemberWeekRowProps) {
    const { week, member } = props;
    const { user } = member;
    const isViewer = user.id === week.viewer.user.id;
    const name = isViewer ? 'You' : user.displayName;
    return (
      <Row>
        <Avatar user={user} size="small" />
        <Touchable
          aria-label={describeMemberWeek(name, member, week.weeklyGoal)}
          accessibilityHint="Opens the profile"
          onPress={() =>
            isViewer ? openScreen('Profile') : openScreen('MemberProfile', { userId: user.id })
          }
          style={[layoutStyles.fill, styles.profile]}
        >
          <Text variant="bodyBold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {member.isExcused ? (
            <Text
              variant="caption"
              color="textSecondary"
              style={[layoutStyles.fill, styles.awayText]}
            >
              Away this week
            </Text>
          ) : (
            <WorkoutSegments member={member} weeklyGoal={week.weeklyGoal} />
          )}
        </Touchable>
        <View style={styles.status}>
          <MemberStatus {...props} />
        </View>
      </Row>
    );
  },
  (previous, next) => previous.week === next.week && shallow(previous.member, next.member),
);

const styles = StyleSheet.create({
  // Covers the avatar without containing it, since its initial is not part of the button's label.
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginLeft: -sizes.avatarSmall,
    paddingLeft: sizes.avatarSmall + spacing.sm,
  },
  name: { width: '46%' },
  // Extends into the status column, of which the icon needs only the end.
  awayText: { marginRight: -sizes.touchTarget },
  status: { alignItems: 'flex-end', minWidth: 78, paddingLeft: spacing.sm },
});
