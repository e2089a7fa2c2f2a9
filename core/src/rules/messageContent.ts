import { ApiError } from '../models/errors';
import type { MessageText, Quote } from '../models/messages';

export function createQuote(original: Quote): Quote {
  const { sequence, revision, senderId, status, body, post, mediaIds, attachment } = original;
  return { sequence, revision, senderId, status, body, post, mediaIds, attachment };
}

/** The rules that span several fields of a new or edited message. */
export function assertValidContent(
  { body, mentions = [] }: MessageText,
  mediaIds: readonly string[] = [],
): void {
  if (body === '' && mediaIds.length === 0) {
    throw new ApiError('invalid_input', 'body must not be empty in a message without mediaIds');
  }
  if (new Set(mediaIds).size < mediaIds.length) {
    throw new ApiError('invalid_input', 'mediaIds must be distinct');
  }
  let minOffset = 0;
  for (const { offset, length } of mentions) {
    if (offset < minOffset || body[offset] !== '@' || offset + length > body.length) {
      throw new ApiError(
        'invalid_input',
        `mentions must be ascending, disjoint ranges of body that start with "@", received offset ${offset} and length ${length}`,
      );
    }
    minOffset = offset + length;
  }
}
