/** The last character excludes the punctuation of the surrounding sentence. */
const WEB_LINK = /\bhttps?:\/\/\S*[^\s.,;:!?)\]'"]/gi;

export function findLinks(text: string): string[] {
  return [...new Set(text.match(WEB_LINK))];
}
