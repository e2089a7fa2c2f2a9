import type { MainLift } from '@rackmates/core/models/exercises';
import type { Profile } from '@rackmates/core/models/profiles';
import { useState, type ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useComparisonStore } from '../../stores/compare/comparisonStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { formatCount } from '../../utils/format';
import { EquippedPreview } from '../cosmetics/EquippedPreview';
import { MemberCardList } from '../history/MemberCardList';
import { RankGrid } from '../records/RankGrid';
import { RecordList } from '../records/RecordList';
import { ProfileSplitsCard } from '../splits/sharing/ProfileSplitsCard';
import { Card, EmptyState, Screen, SectionChips, Text } from '../ui';
import { MemberActions } from './MemberActions';
import { MemberMenu } from './MemberMenu';
import { ProfileIdentity } from './ProfileIdentity';

const SECTIONS = ['Ranks', 'Records', 'Cards'] as const;

export function MemberProfile({ profile }: { profile: Profile }): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Ranks');
  // The crew's copy follows name and cosmetic changes while the screen is open.
  const user = usePublicUser(profile.user.id) ?? profile.user;
  const isViewer = useCurrentUserId() === user.id;
  const isBlocked = useBlockedUserIds().has(user.id);
  const compareLift = (lift: MainLift): void => {
    useComparisonStore.setState({ lift });
    openScreen('Compare', { userId: user.id });
  };
  const header = (
    <>
      <ProfileIdentity
        user={user}
        subtitle={formatCount(profile.workoutCount, 'workout')}
        hasBackButton
      >
        {!isViewer && <MemberMenu user={user} />}
      </ProfileIdentity>
      {!isViewer && <MemberActions user={user} />}
      <SectionChips sections={SECTIONS} value={section} onChange={setSection} />
    </>
  );
  return (
    <Screen header={header} isScrollable={section === 'Ranks'}>
      {section === 'Ranks' && (
        <>
          <RankGrid
            ranks={profile.ranks}
            standard={profile.rankStandard}
            records={profile.records}
            onSelectLift={compareLift}
          />
          <ProfileSplitsCard userId={user.id} />
          <Card>
            <Text variant="overline" color="accent">
              Chat style
            </Text>
            <EquippedPreview user={user} />
          </Card>
        </>
      )}
      {section === 'Records' && (
        <RecordList records={profile.records} exercises={profile.exercises} />
      )}
      {section === 'Cards' &&
        (isBlocked ? (
          <EmptyState icon="block" title="Cards hidden" message="Unblock to see their cards." />
        ) : (
          <MemberCardList userId={user.id} />
        ))}
    </Screen>
  );
}
