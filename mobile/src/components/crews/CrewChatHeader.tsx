import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shareInviteCode } from '../../actions/crews/inviteCodeActions';
import { openScreen } from '../../navigation/routes/navigation';
import { spacing } from '../../theme';
import { ChatHeader } from '../chat/ChatHeader';
import { chatStyles } from '../chat/chatLayout';
import { LiveStrip } from '../live/LiveStrip';
import { IconButton } from '../ui';
import { StreakPill } from '../weeks/StreakPill';
import { useCrewSummary } from './useCrewSummary';

export function CrewChatHeader({ crew }: { crew: Crew }): ReactElement {
  return (
    <>
      <ChatHeader
        threadId={crew.id}
        title={crew.name}
        subtitle={useCrewSummary(crew, { isCompact: true })}
        menu={
          <IconButton
            icon="more-vert"
            label="Crew settings"
            style={chatStyles.menuButton}
            onPress={() => openScreen('CrewSettings', { crewId: crew.id })}
          />
        }
      >
        {crew.members.length === 1 ? (
          <IconButton
            icon="person-add"
            label="Invite friends"
            color="accent"
            onPress={() => shareInviteCode(crew)}
          />
        ) : (
          <StreakPill crewId={crew.id} />
        )}
      </ChatHeader>
      <LiveStrip crewId={crew.id} style={styles.liveStrip} />
    </>
  );
}

const styles = StyleSheet.create({
  liveStrip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
