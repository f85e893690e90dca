import { splitLinks } from './links';

test.each([
  [
    'Our song (https://example.com/a?b=1&c=2), and http://example.com.',
    'https://example.com/a?b=1&c=2 http://example.com',
  ],
  ['tel:911 javascript:alert(1) dancecard://events https://', ''],
])('only the web addresses of "%s" are links, and no text is lost', (text, links) => {
  const pieces = splitLinks(text);
  expect(pieces.flatMap((piece) => (piece.isLink ? [piece.text] : [])).join(' ')).toBe(links);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});
