import type { Crew } from '@rackmates/core/models/crews';
import { useState, type ReactElement } from 'react';
import { confirmRegenerateCode } from '../../actions/crews/crewDialogs';
import { getSession } from '../../stores/account/accountSession';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useThread } from '../../stores/chat/chatStore';
import { ListRow, ListSection, SwitchRow } from '../ui';
import { PictureRow } from '../users/PictureRow';
import { AwayOptionRow } from '../weeks/AwayOptionRow';
import { AwayWeeksRow } from '../weeks/AwayWeeksRow';
import { WeeklyGoalRow } from '../weeks/WeeklyGoalRow';
import { CrewAvatar } from './CrewAvatar';
import { RenameCrewSheet } from './RenameCrewSheet';

export function CrewDetailsSection({ crew }: { crew: Crew }): ReactElement {
  const isOwner = useCurrentUserId() === crew.ownerId;
  const isMuted = useThread(crew.id)?.isMuted ?? false;
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <ListSection>
      {isOwner && (
        <ListRow icon="edit" title="Name" value={crew.name} onPress={() => setIsRenaming(true)} />
      )}
      {isOwner && (
        <PictureRow
          title="Crew picture"
          avatar={<CrewAvatar crew={crew} />}
          hasPicture={Boolean(crew.pictureId)}
          ownerId={crew.id}
        />
      )}
      <WeeklyGoalRow crewId={crew.id} />
      <AwayOptionRow crewId={crew.id} />
      <AwayWeeksRow />
      {isOwner && (
        <ListRow
          icon="autorenew"
          title="Regenerate code"
          onPress={() => confirmRegenerateCode(crew)}
        />
      )}
      <SwitchRow
        icon="notifications-off"
        title="Mute chat"
        subtitle="Only mentions and replies notify you"
        isOn={isMuted}
        onChange={(isOn) => getSession().chatClient.setThreadMuted(crew.id, isOn)}
      />
      {isRenaming && <RenameCrewSheet crew={crew} onClose={() => setIsRenaming(false)} />}
    </ListSection>
  );
}
