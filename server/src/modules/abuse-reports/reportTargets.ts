import type { ReportTarget } from '@rackmates/core/models/abuseReports';
import type { CardPostContent } from '@rackmates/core/models/cards';
import type { Message } from '@rackmates/core/models/messages';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CardsService } from '../cards/service';
import type { CrewsService } from '../crews/service';
import { createNotFoundError } from '../errors';
import type { MessagesService } from '../messages/service';
import type { SplitsService } from '../splits/service';
import type { UsersService } from '../users/service';

const MAX_REPORTED_SPLIT_TEXTS = 100;

export interface ReportTargetDependencies extends Pick<Infrastructure, 'database'> {
  cards: CardsService;
  crews: CrewsService;
  messages: MessagesService;
  splits: Pick<SplitsService, 'listSharedTexts'>;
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

function formatIdentity(name: string, pictureId: string | null | undefined): string {
  return pictureId ? `${name}\nPhoto id: ${pictureId}` : name;
}

/** The reported user is the member who uploaded the picture, or else the owner. */
async function findCrewContent(
  crews: CrewsService,
  reporterId: string,
  crewId: string,
): Promise<ReportedContent | null> {
  const crew = (await crews.listCrews(reporterId)).find(({ id }) => id === crewId);
  if (!crew) return null;
  const uploaderId = await crews.findPictureUploaderId(crewId);
  const uploader = crew.members.find(({ id }) => id === uploaderId && id !== reporterId);
  return {
    reportedUserId: uploader?.id ?? crew.ownerId,
    targetText: formatIdentity(crew.name, crew.pictureId),
  };
}

async function findContent(
  { cards, crews, database, messages, users }: ReportTargetDependencies,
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
    case 'crew':
      return findCrewContent(crews, reporterId, id);
    case 'user': {
      await users.assertContact(database, reporterId, id);
      const [user] = await users.listPublicUsers(database, [id]);
      return user
        ? { reportedUserId: id, targetText: formatIdentity(user.displayName, user.pictureId) }
        : null;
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
  if (target.type !== 'message' && target.type !== 'user') return content;
  const splitTexts = await dependencies.splits.listSharedTexts(
    content.reportedUserId,
    target.type === 'message' ? target.id : null,
  );
  const splitLines = [...new Set(splitTexts)]
    .slice(0, MAX_REPORTED_SPLIT_TEXTS)
    .map((text) => `In a shared split: ${text}`);
  return { ...content, targetText: [content.targetText, ...splitLines].join('\n') };
}
