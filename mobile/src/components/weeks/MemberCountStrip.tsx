import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';

const MAX_NAME_WIDTH = 72;

/** Every member's count on one line, which scrolls in a large crew. */
export function MemberCountStrip({ week }: { week: CrewWeek }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Workouts this week"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {week.members.map((member) => {
        const { user, workoutCount, isMet } = member;
        const name = member === week.viewer ? 'You' : user.displayName;
        return (
          <Row
            key={user.id}
            accessible
            role="group"
            aria-label={`${name}, ${workoutCount} of ${week.weeklyGoal}`}
            gap="xs"
            style={styles.member}
          >
            <Avatar user={user} />
            <Column style={styles.labels}>
              <Text variant="captionBold" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" color={isMet ? 'success' : 'textSecondary'}>
                {workoutCount}/{week.weeklyGoal}
              </Text>
            </Column>
          </Row>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends to the card's edges, where a clipped member shows that there are more.
  strip: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  member: { flexGrow: 1 },
  labels: { maxWidth: MAX_NAME_WIDTH, marginLeft: 2 },
});
