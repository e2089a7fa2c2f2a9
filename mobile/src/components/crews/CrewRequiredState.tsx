import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { AccountEmptyState } from '../sync/AccountEmptyState';
import { Button } from '../ui';

const PROPS_BY_FEATURE = {
  challenges: {
    subject: 'Your challenges',
    icon: 'emoji-events',
    title: 'Challenges need a crew',
    message: 'Create a crew or join one with a code, then take on your friends.',
  },
  comparison: {
    subject: 'Your crew-mates',
    icon: 'compare-arrows',
    title: 'Nobody to compare with yet',
    message: 'Join a crew or invite a friend to see your lifts side by side.',
  },
  crew: {
    subject: 'Your crews',
    icon: 'group-off',
    title: "You're not in this crew",
    message: 'To join it, ask a member for the invite code.',
  },
  directThread: {
    subject: 'Your crews',
    icon: 'group-off',
    title: "This chat isn't available",
    message: 'You can message people who share a crew with you.',
  },
} as const;

interface CrewRequiredStateProps {
  feature: keyof typeof PROPS_BY_FEATURE;
}

/** Replaces a feature that needs a membership or a crew-mate that the user lacks. */
export function CrewRequiredState({ feature }: CrewRequiredStateProps): ReactElement {
  return (
    <AccountEmptyState {...PROPS_BY_FEATURE[feature]}>
      <Button label="Go to Crews" onPress={() => openScreen('Crews')} />
    </AccountEmptyState>
  );
}
