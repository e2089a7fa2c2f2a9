import type { ReportTarget } from '@rackmates/core/models/abuseReports';
import type { CardPostContent } from '@rackmates/core/models/cards';
import type { Message } from '@rackmates/core/models/messages';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CardsService } from '../cards/service';
import { createNotFoundError } from '../errors';
import type { MessagesService } from '../messages/service';
import type { UsersService } from '../users/service';

export interface ReportTargetDependencies extends Pick<Infrastructure, 'database'> {
  cards: CardsService;
  messages: MessagesService;
  users: UsersService;
}

interface ReportedContent {
  reportedUserId: string;
  targetText: string;
}

function formatCard({ stats, decoration }: Omit<CardPostContent, 'kind'>): string {
  return Object.entries({
    Workout: stats.name,
    Exercises: stats.exercises.map(({ name }) => name).join(', '),
    Caption: decoration.caption,
    Song: decoration.songTitle,
    Artist: decoration.songArtist,
    'Photo id': decoration.selfieMediaId,
  })
    .flatMap(([label, text]) => (text ? `${label}: ${text}` : []))
    .join('\n');
}

function formatMessage({ body, post, mediaIds }: Message): string {
  if (mediaIds) return [...mediaIds.map((id) => `Photo id: ${id}`), `Caption: ${body}`].join('\n');
  if (post === null) return body ?? 'The message was deleted before the report.';
  return post.kind === 'card' ? formatCard(post) : JSON.stringify(post);
}

async function findContent(
  { cards, database, messages, users }: ReportTargetDependencies,
  reporterId: string,
  { type, id }: ReportTarget,
): Promise<ReportedContent | null> {
  switch (type) {
    case 'card': {
      const card = await cards.getCard(reporterId, id);
      return { reportedUserId: card.author.id, targetText: formatCard(card) };
    }
    case 'message': {
      const message = await messages.getMessage(database, reporterId, id);
      if (message.senderId === null) return null;
      return { reportedUserId: message.senderId, targetText: formatMessage(message) };
    }
    case 'user': {
      await users.assertContact(database, reporterId, id);
      const [user] = await users.listPublicUsers(database, [id]);
      return user ? { reportedUserId: id, targetText: user.displayName } : null;
    }
  }
}

/** Rejects with `not_found` unless the reporter can read the target and it has an author. */
export async function readReportTarget(
  dependencies: ReportTargetDependencies,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportedContent> {
  const content = await findContent(dependencies, reporterId, target);
  if (!content) throw createNotFoundError('target.id', target.id);
  return content;
}
