import { findLinks } from '../links';

test.each([
  ['Watch https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com), http://example.com!', ['http://example.com']],
  ['javascript:alert(1) tel:123 rackmates://join/ABC234', []],
])('findLinks finds only the web links in %j', (text, expectedLinks) => {
  expect(findLinks(text)).toEqual(expectedLinks);
});
