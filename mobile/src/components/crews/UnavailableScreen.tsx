import type { ReactElement } from 'react';
import { useAccountDataStatus } from '../../hooks/useAccountDataStatus';
import { openScreen } from '../../navigation/actions';
import { FirstDownloadState } from '../sync/FirstDownloadState';
import { Button, EmptyState, Screen, ScreenHeader } from '../ui';

const TEXTS_BY_SUBJECT = {
  crew: {
    screenTitle: 'Crew',
    title: "You're not in this crew",
    message: 'To join it, ask a member for the invite code.',
  },
  directThread: {
    screenTitle: 'Direct message',
    title: "This chat isn't available",
    message: 'You can message people who share a crew with you.',
  },
};

/** Shown for a crew or a person that the user has lost, or never had, access to. */
export function UnavailableScreen({
  subject,
}: {
  subject: keyof typeof TEXTS_BY_SUBJECT;
}): ReactElement {
  const hasLoaded = useAccountDataStatus() === 'loaded';
  const { screenTitle, ...texts } = TEXTS_BY_SUBJECT[subject];
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      {hasLoaded ? (
        <EmptyState icon="group-off" {...texts}>
          <Button label="Go to Crews" variant="secondary" onPress={() => openScreen('Crews')} />
        </EmptyState>
      ) : (
        <FirstDownloadState subject="Your crews" />
      )}
    </Screen>
  );
}
