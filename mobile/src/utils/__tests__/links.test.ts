import { findLinks } from '../links';

test.each([
  ['Watch https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com), www.example.org!', ['http://example.com', 'https://www.example.org']],
  [
    '(see https://example.com/wiki/Squat_(exercise))',
    ['https://example.com/wiki/Squat_(exercise)'],
  ],
  ['javascript:alert(1) tel:123 rackmates://join/ABC234', []],
  ['All done.so file:///etc/hosts www.example.com', ['https://www.example.com']],
])('findLinks finds only the web links in %j', (text, expectedUrls) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
});
