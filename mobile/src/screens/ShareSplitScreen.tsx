import type { ReactElement } from 'react';
import { MissingSplitScreen } from '../components/splits/MissingSplitScreen';
import { ProfileSharingSection } from '../components/splits/sharing/ProfileSharingSection';
import { RecipientList } from '../components/splits/sharing/RecipientList';
import { Screen, ScreenHeader, Text } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useSplit } from '../stores/splits/splitsStore';
import { SHARING_PRIVACY_TEXT } from '../utils/splitShareText';

const TITLE = 'Share split';

export function ShareSplitScreen({ params }: ScreenProps<'ShareSplit'>): ReactElement {
  const split = useSplit(params.splitId);
  if (!split) return <MissingSplitScreen title={TITLE} />;
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={split.name} />}>
      <Text color="textSecondary">{SHARING_PRIVACY_TEXT}</Text>
      <ProfileSharingSection split={split} />
      <RecipientList split={split} />
    </Screen>
  );
}
