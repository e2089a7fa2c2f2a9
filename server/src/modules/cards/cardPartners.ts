import { createNotFoundError } from '../errors';
import type { CardReaderDependencies } from './cardReader';
import { findAuthorId, listPartnerIds } from './partnerRepository';

/**
 * No post stores its partners, so a block, a departure or a deletion applies to every card at once.
 * A partner is named only while they are an unblocked crew-mate of both the author and the viewer.
 */
export async function listCardPartnerIds(
  { database, memberships }: Pick<CardReaderDependencies, 'database' | 'memberships'>,
  viewerId: string,
  cardId: string,
): Promise<string[]> {
  const authorId = await findAuthorId(database, viewerId, cardId);
  if (!authorId || !(await memberships.isSelfOrCrewMate(database, viewerId, authorId))) {
    throw createNotFoundError('cardId', cardId);
  }
  let partnerIds = await listPartnerIds(database, cardId);
  for (const userId of new Set([authorId, viewerId])) {
    if (partnerIds.length === 0) break;
    const crewMateIds = await memberships.listUnblockedCrewMateIds(database, userId);
    partnerIds = partnerIds.filter((id) => id === userId || crewMateIds.includes(id));
  }
  return partnerIds;
}
