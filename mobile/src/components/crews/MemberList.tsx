import type { Crew, CrewMember } from '@rackmates/core/models/crews';
import { MAX_CREW_MEMBERS } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { confirmRemoveMember } from '../../actions/crews/crewDialogs';
import { useLiveUserIds } from '../../hooks/live/useLiveWorkouts';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { createBlockAction } from '../safety/createBlockAction';
import { ActionSheet, ListSection } from '../ui';
import { MemberRow } from './MemberRow';

interface MemberSheetProps {
  crew: Crew;
  member: CrewMember;
  onClose: () => void;
}

function MemberSheet({ crew, member, onClose }: MemberSheetProps): ReactElement {
  const isOwner = useCurrentUserId() === crew.ownerId;
  const isBlocked = useBlockedUserIds().has(member.id);
  return (
    <ActionSheet
      title={member.displayName}
      onClose={onClose}
      actions={[
        !isBlocked && {
          icon: 'emoji-events',
          title: 'Challenge to a 1v1',
          onPress: () => openScreen('CreateChallenge', { crewId: crew.id, opponentId: member.id }),
        },
        createBlockAction(member, isBlocked),
        isOwner && {
          icon: 'person-remove',
          title: 'Remove from crew',
          isDestructive: true,
          onPress: () => confirmRemoveMember(crew, member),
        },
      ]}
    />
  );
}

export function MemberList({ crew }: { crew: Crew }): ReactElement {
  const liveUserIds = useLiveUserIds(crew.id);
  const [selectedMember, setSelectedMember] = useState<CrewMember | null>(null);
  return (
    <ListSection title={`Members · ${crew.members.length} of ${MAX_CREW_MEMBERS}`}>
      {crew.members.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          isLive={liveUserIds.includes(member.id)}
          onOpenOptions={setSelectedMember}
        />
      ))}
      {selectedMember && (
        <MemberSheet crew={crew} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </ListSection>
  );
}
