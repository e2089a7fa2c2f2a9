import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { formatCount } from '../../utils/format';
import { Button } from '../ui';
import { InvitationCard } from './InvitationCard';
import { useInvitations } from './useInvitations';

/** Shows the invitation that expires first and links to the others; nothing without one. */
export function PendingInvitations(): ReactElement | null {
  const [firstInvitation, ...otherInvitations] = useInvitations();
  if (!firstInvitation) return null;
  return (
    <>
      <InvitationCard key={firstInvitation.id} challenge={firstInvitation} opensOnAccept />
      {otherInvitations.length > 0 && (
        <Button
          label={`See ${formatCount(otherInvitations.length, 'more invitation')}`}
          variant="link"
          size="medium"
          onPress={() => openScreen('Challenges')}
        />
      )}
    </>
  );
}
