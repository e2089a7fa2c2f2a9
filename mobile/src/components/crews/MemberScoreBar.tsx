import type { Participant } from '@rackmates/core/models/challenges';
import type { ReactElement, ReactNode } from 'react';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { layoutStyles } from '../../theme';
import { Column, ProgressBar, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';

interface MemberScoreBarProps {
  user: Participant;
  name: string;
  progress: number;
  /** Read by screen readers. */
  progressLabel: string;
  caption?: string;
  /** The score, at the end of the name's line. */
  children: ReactNode;
}

/** A member's avatar, name, score and bar, as the children of a row. */
export function MemberScoreBar({
  user,
  name,
  progress,
  progressLabel,
  caption,
  children,
}: MemberScoreBarProps): ReactElement {
  const color = useMemberColor(user?.id ?? null);
  return (
    <>
      <Avatar user={user} />
      <Column fill gap="xs">
        <Row gap="xs">
          <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
            {name}
          </Text>
          {children}
        </Row>
        <ProgressBar label={progressLabel} progress={progress} color={color} />
        {caption && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </Column>
    </>
  );
}
