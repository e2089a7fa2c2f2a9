import { profileRoutes } from '@rackmates/core/models/profiles';
import type { ReactElement } from 'react';
import { MemberProfile } from '../components/profile/MemberProfile';
import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { isNotFoundError } from '../services/requestErrors';
import { usePublicUser } from '../stores/crews/crewsStore';

export function MemberProfileScreen({ params }: ScreenProps<'MemberProfile'>): ReactElement {
  const { data: profile, error, refetch } = useApiQuery(profileRoutes.getProfile, { params });
  const knownUser = usePublicUser(params.userId);
  const isPrivate = isNotFoundError(error);
  if (profile && !isPrivate) return <MemberProfile profile={profile} />;
  return (
    <Screen header={<ScreenHeader title={knownUser?.displayName ?? 'Profile'} />}>
      {!error && <LoadingState />}
      {error && !isPrivate && <ErrorState error={error} onRetry={() => refetch()} />}
      {isPrivate && (
        <EmptyState
          icon="lock"
          title="Profile not available"
          message="You can see a profile only while you share a crew."
        />
      )}
    </Screen>
  );
}
