import type { Mention, MessageText } from '../models/messages';

export type DraftText = Required<MessageText>;

/** An "@" at the start of a word, with the text typed after it. */
export interface MentionQuery {
  offset: number;
  text: string;
}

/** The lengths of the start and the end that an edit left as they were. */
interface UnchangedLengths {
  prefixLength: number;
  suffixLength: number;
}

/** A repeated text makes an edit's position ambiguous. Returns the latest and the earliest one. */
function locateEdit(previous: string, next: string): [UnchangedLengths, UnchangedLengths] {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === next[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (suffixLength < maxLength && previous.at(-1 - suffixLength) === next.at(-1 - suffixLength))
    suffixLength += 1;
  return [
    { prefixLength, suffixLength: Math.min(suffixLength, maxLength - prefixLength) },
    { suffixLength, prefixLength: Math.min(prefixLength, maxLength - suffixLength) },
  ];
}

function shiftMention(mention: Mention, distance: number): Mention {
  return { ...mention, offset: mention.offset + distance };
}

function keepMentions(
  { body, mentions }: DraftText,
  nextBody: string,
  { prefixLength, suffixLength }: UnchangedLengths,
): Mention[] {
  return mentions.flatMap((mention) => {
    if (mention.offset + mention.length <= prefixLength) return mention;
    return mention.offset >= body.length - suffixLength
      ? shiftMention(mention, nextBody.length - body.length)
      : [];
  });
}

const sumLengths = (mentions: Mention[]): number =>
  mentions.reduce((sum, { length }) => sum + length, 0);

/** Each mention moves with its text, and ends when that text is edited. */
export function replaceBody(draft: DraftText, body: string): DraftText {
  const [latest, earliest] = locateEdit(draft.body, body);
  const mentions = keepMentions(draft, body, latest);
  const otherMentions = keepMentions(draft, body, earliest);
  return {
    body,
    mentions: sumLengths(otherMentions) > sumLengths(mentions) ? otherMentions : mentions,
  };
}

/** Returns the position of the caret after the edit from `previous` to `next`. */
export function findEditEnd(previous: string, next: string): number {
  return next.length - locateEdit(previous, next)[0].suffixLength;
}

export function findMentionQuery(
  { body, mentions }: DraftText,
  caretOffset: number,
): MentionQuery | undefined {
  const typedText = body.slice(0, caretOffset);
  const text = /(?:^|\s)@([^\s@][^\n@]*|)$/.exec(typedText)?.[1];
  if (text === undefined) return undefined;
  const offset = typedText.length - text.length - 1;
  return mentions.some((mention) => mention.offset === offset) ? undefined : { offset, text };
}

/** Replaces the query with the user's name and a space. */
export function insertMention(
  draft: DraftText,
  { offset, text }: MentionQuery,
  user: { id: string; displayName: string },
): DraftText {
  const name = `@${user.displayName}`;
  const suffix = draft.body.slice(offset + 1 + text.length).replace(/^ /, '');
  const body = `${draft.body.slice(0, offset)}${name} ${suffix}`;
  const mentions = [
    ...keepMentions(draft, body, { prefixLength: offset, suffixLength: suffix.length }),
    { userId: user.id, offset, length: name.length },
  ];
  return { body, mentions: mentions.sort((left, right) => left.offset - right.offset) };
}

/** Puts `second` on a new line after `first`, and keeps the mentions of both. */
export function joinDraftTexts(first: DraftText, second: DraftText): DraftText {
  if (second.body === '') return first;
  const distance = first.body.length + 1;
  return {
    body: `${first.body}\n${second.body}`,
    mentions: [
      ...first.mentions,
      ...second.mentions.map((mention) => shiftMention(mention, distance)),
    ],
  };
}

/** Returns the text as it is sent: trimmed, with the mentions that lie within it. */
export function trimDraftText({ body, mentions }: DraftText): DraftText {
  const trimmedBody = body.trim();
  return {
    body: trimmedBody,
    mentions: mentions
      .map((mention) => shiftMention(mention, body.trimStart().length - body.length))
      .filter(
        ({ offset, length }) =>
          trimmedBody[offset] === '@' && offset + length <= trimmedBody.length,
      ),
  };
}
