import type { ReactElement } from 'react';
import { useCurrentUserId } from '../../../stores/account/authStore';
import { useSplitsStore } from '../../../stores/splits/splitsStore';
import { ProfileSplitsCard } from './ProfileSplitsCard';

/** Makes no request unless the user shows a split. */
export function OwnProfileSplitsCard(): ReactElement | null {
  const userId = useCurrentUserId();
  const showsSplit = useSplitsStore(({ splits }) => splits.some((split) => split.profileSharing));
  return showsSplit ? <ProfileSplitsCard userId={userId} /> : null;
}
