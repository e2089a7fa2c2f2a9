import type { Crew } from '@rackmates/core/models/crews';
import { getDirectPeerId, getThreadType } from '@rackmates/core/rules/threadIds';
import { findPublicUser } from '../crews/crewsStore';

/** Returns the name of the thread's crew, or of the viewer's peer in it. */
export function findThreadName(
  crews: Crew[],
  threadId: string,
  viewerId: string,
): string | undefined {
  return getThreadType(threadId) === 'crew'
    ? crews.find(({ id }) => id === threadId)?.name
    : findPublicUser(crews, getDirectPeerId(threadId, viewerId))?.displayName;
}
