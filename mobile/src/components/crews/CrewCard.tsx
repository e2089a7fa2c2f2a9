import type { Crew, CrewMember } from '@rackmates/core/models/crews';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveUserIds } from '../../hooks/live/useLiveWorkouts';
import { openScreen } from '../../navigation/routes/navigation';
import { defineStyles, layoutStyles, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { ThreadSummary } from '../chat/ThreadSummary';
import { LiveDot } from '../live/LiveDot';
import { Card, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';
import { CrewAvatar } from './CrewAvatar';
import { useCrewSummary } from './useCrewSummary';

const MAX_AVATAR_COUNT = 3;

function describeLiveMembers([first, ...others]: CrewMember[]): string | null {
  if (!first) return null;
  if (others.length === 0) return `${first.displayName} is lifting`;
  return `${first.displayName} and ${formatCount(others.length, 'other')} are lifting`;
}

interface CrewCardProps {
  crew: Crew;
  /** Shown below the last message. */
  children?: ReactNode;
}

export function CrewCard({ crew, children }: CrewCardProps): ReactElement {
  const styles = useStyles();
  const summary = useCrewSummary(crew);
  const liveUserIds = useLiveUserIds(crew.id);
  const liveMembers = crew.members.filter(({ id }) => liveUserIds.includes(id));
  const liveText = describeLiveMembers(liveMembers);
  const shownMembers = [...new Set([...liveMembers, ...crew.members])].slice(0, MAX_AVATAR_COUNT);
  return (
    <Card onPress={() => openScreen('CrewChat', { crewId: crew.id })}>
      <Row gap="md">
        <CrewAvatar crew={crew} size="large" />
        <ThreadSummary threadId={crew.id} title={crew.name} titleVariant="heading" />
      </Row>
      {children}
      <Row gap="lg" style={styles.footer}>
        <Row>
          {shownMembers.map((member) => (
            <View key={member.id} style={styles.avatar}>
              <Avatar user={member} size="small" />
            </View>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
          {summary}
        </Text>
      </Row>
      {liveText !== null && (
        <Row gap="sm" style={styles.liveStatus}>
          <LiveDot />
          <Text variant="captionBold" color="success" style={layoutStyles.fill}>
            {liveText}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.raised },
  liveStatus: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.successTint,
  },
  avatar: {
    marginRight: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
