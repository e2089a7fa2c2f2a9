import type { SplitShare } from '@rackmates/core/models/splitShares';
import { listOfferedShares } from '@rackmates/core/rules/splitOffers';
import type { ReactElement } from 'react';
import { useCrewMates } from '../../../stores/crews/crewsStore';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/planText';
import { ShareListCard } from './ShareListCard';
import { useSplitShares } from './useSplitShares';

/** Offers the crew's splits. Mount it only for a member without a split, since it makes a request. */
export function CrewSplitsCard(): ReactElement {
  const namesById = new Map(useCrewMates().map(({ id, displayName }) => [id, displayName]));
  const shares = useSplitShares().filter(({ authorId }) => namesById.has(authorId));
  const describeShare = ({ authorId, dayCount, copyCount }: SplitShare): string =>
    joinParts(
      namesById.get(authorId),
      formatCount(dayCount, 'day'),
      copyCount > 0 && formatCount(copyCount, 'other uses it', 'others use it'),
    );
  return (
    <ShareListCard
      title="Start with your crew's split"
      shares={listOfferedShares(shares)}
      describeShare={describeShare}
    />
  );
}
