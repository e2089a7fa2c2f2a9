import { find } from 'linkifyjs';

export interface TextLink {
  url: string;
  offset: number;
  length: number;
}

/** linkifyjs alone would also link `file:`, and a sentence without a space after its full stop. */
const WEB_PREFIX = /https?:\/\/|www\./i;

export function findLinks(text: string): TextLink[] {
  // Most texts have no link, and then the library is not evaluated.
  if (!WEB_PREFIX.test(text)) return [];
  return find(text, 'url', { defaultProtocol: 'https' })
    .filter(({ value }) => value.search(WEB_PREFIX) === 0)
    .map(({ href, start, end }) => ({ url: href, offset: start, length: end - start }));
}
