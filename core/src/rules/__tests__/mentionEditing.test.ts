import { expect, test } from 'vitest';
import {
  findEditEnd,
  findMentionQuery,
  insertMention,
  replaceBody,
  trimDraftText,
  type DraftText,
} from '../mentionEditing';

const DRAFT: DraftText = {
  body: '@Sam @Sam (2) ',
  mentions: [
    { userId: 'first', offset: 0, length: 4 },
    { userId: 'second', offset: 5, length: 8 },
  ],
};

const listMentions = ({ body, mentions }: DraftText): string[] =>
  mentions.map(({ userId, offset, length }) => `${userId}=${body.slice(offset, offset + length)}`);

test.each([
  ['@Sam @Sam (2) six?', ['first=@Sam', 'second=@Sam (2)']],
  ['  💪 @Sam @Sam (2) ', ['first=@Sam', 'second=@Sam (2)']],
  ['@@Sam @Sam (2) ', ['first=@Sam', 'second=@Sam (2)']],
  ['@Sa @Sam (2) ', ['second=@Sam (2)']],
  ['@Sam (2) ', ['second=@Sam (2)']],
  ['@Sam ', ['first=@Sam']],
  ['', []],
])('after an edit to %j the sent mentions are %j', (body, expectedMentions) => {
  expect(listMentions(trimDraftText(replaceBody(DRAFT, body)))).toEqual(expectedMentions);
});

test('a name picked in the middle of a text replaces what was typed', () => {
  const draft = replaceBody(DRAFT, '@Sam @ma @Sam (2) ');
  const query = findMentionQuery(draft, findEditEnd('@Sam @m @Sam (2) ', draft.body));
  const nextDraft = insertMention(draft, query, { id: 'maya', displayName: 'Maya' });
  expect(nextDraft.body).toBe('@Sam @Maya @Sam (2) ');
  expect(listMentions(nextDraft)).toEqual(['first=@Sam', 'maya=@Maya', 'second=@Sam (2)']);
});

test.each(['sam@gym', '5 reps @ 8', '@Sam '])('%j opens no picker', (body) => {
  expect(findMentionQuery(replaceBody(DRAFT, body), body.length)).toBeUndefined();
});
