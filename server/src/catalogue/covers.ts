import { notFound } from '../platform/errors';
import { Content } from '../platform/route';

const COLOURS = [
  { sleeve: '#f6d9a0', record: '#b45309' },
  { sleeve: '#cfe3dc', record: '#376a63' },
  { sleeve: '#d5d8f3', record: '#4b4fa3' },
  { sleeve: '#ead5ec', record: '#86428f' },
  { sleeve: '#cde4f0', record: '#25688a' },
  { sleeve: '#f5d0c8', record: '#b5412f' },
  { sleeve: '#e1e8c4', record: '#5c7025' },
  { sleeve: '#f7d4e0', record: '#a83563' },
];
const CENTRES = [
  [34, 40],
  [64, 56],
  [60, 40],
  [36, 60],
  [62, 64],
  [50, 50],
];

// Songs share these few drawings, so a phone soon has them all in its cache.
const COVERS = COLOURS.flatMap(({ sleeve, record }) =>
  CENTRES.map(
    ([x, y]) => `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="${sleeve}"/>
  <g transform="translate(${x} ${y})">
    <circle r="46" fill="${record}"/>
    <g fill="none" stroke="${sleeve}" stroke-opacity="0.2"><circle r="39"/><circle r="32"/><circle r="25"/></g>
    <circle r="16" fill="${sleeve}"/>
    <circle r="2.5" fill="${record}"/>
  </g>
</svg>`,
  ),
);

export function coverUrl(publicUrl: string, songId: string): string {
  return `${publicUrl}/covers/${parseInt(songId.slice(0, 8), 16) % COVERS.length}.svg`;
}

export function readCover(number: number): Content {
  const drawing = COVERS[number];
  if (!drawing) throw notFound('Cover');
  return new Content('image/svg+xml', drawing, {
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
}
