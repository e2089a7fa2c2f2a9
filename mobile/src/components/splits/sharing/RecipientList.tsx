import type { Split } from '@rackmates/core/models/splits';
import { hasItemNotes } from '@rackmates/core/rules/splitSnapshots';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { useState, type ReactElement } from 'react';
import { openScreen } from '../../../navigation/routes/navigation';
import { useCurrentUserId } from '../../../stores/account/authStore';
import { useCrewMates, useCrews } from '../../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../../stores/safety/blockedUsersStore';
import { CrewAvatar } from '../../crews/CrewAvatar';
import { Button, EmptyState, ListSection, SwitchRow } from '../../ui';
import { Avatar } from '../../users/Avatar';
import { RecipientRow } from './RecipientRow';
import { useSplitShares } from './useSplitShares';

export function RecipientList({ split }: { split: Split }): ReactElement {
  const [includesNotes, setIncludesNotes] = useState(false);
  const userId = useCurrentUserId();
  const crews = useCrews();
  const blockedIds = useBlockedUserIds();
  const mates = useCrewMates().filter(({ id }) => !blockedIds.has(id));
  const rowProps = { split, includesNotes, shares: useSplitShares(userId) };
  if (crews.length === 0) {
    return (
      <EmptyState
        icon="groups"
        title="Nobody to send it to yet"
        message="Splits are shared with your crew. Create one or join with a code."
      >
        <Button label="Go to Crews" variant="tonal" onPress={() => openScreen('Crews')} />
      </EmptyState>
    );
  }
  return (
    <ListSection title="Send to">
      {hasItemNotes(split) && (
        <SwitchRow
          title="Send with exercise notes"
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      )}
      {crews.map((crew) => (
        <RecipientRow
          key={crew.id}
          {...rowProps}
          threadId={crew.id}
          name={crew.name}
          avatar={<CrewAvatar crew={crew} />}
        />
      ))}
      {mates.map((mate) => (
        <RecipientRow
          key={mate.id}
          {...rowProps}
          threadId={getDirectThreadId(userId, mate.id)}
          name={mate.displayName}
          avatar={<Avatar user={mate} />}
        />
      ))}
    </ListSection>
  );
}
