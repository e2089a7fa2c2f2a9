import type { ReactElement } from 'react';
import { formatSplitSize } from '../../../utils/splitShareText';
import { ShareListCard } from './ShareListCard';
import { useSplitShares } from './useSplitShares';

export function ProfileSplitsCard({ userId }: { userId: string }): ReactElement {
  const shares = useSplitShares(userId).filter(({ threadId }) => threadId === null);
  return <ShareListCard title="Splits" shares={shares} describeShare={formatSplitSize} />;
}
